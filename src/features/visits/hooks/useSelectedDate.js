import { useNavigation, useRoute } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect } from 'react';

/** Returns Agenda's `[selectedDate, selectDate]`, which the route's `date` parameter holds. */
export function useSelectedDate(now) {
  const navigation = useNavigation();
  const dateParam = useRoute().params?.date;
  const isParamToday = dateParam !== undefined && isSameDay(dateParam, now);

  // Without the parameter the selection follows the clock past midnight.
  useEffect(() => {
    if (isParamToday) navigation.setParams({ date: undefined });
  }, [isParamToday, navigation]);

  const selectDate = (date) => navigation.setParams({ date: date.toISOString() });
  return [new Date(dateParam ?? now), selectDate];
}

import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProfileButton from '../../../components/ProfileButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import { useNow } from '../../../hooks/useNow';
import { groupVisitsByDay } from '../agendaRules';
import AgendaList from '../components/AgendaList';
import AgendaSkeleton from '../components/AgendaSkeleton';
import AgendaToolbar from '../components/AgendaToolbar';
import TodayButton from '../components/TodayButton';
import WeekStrip from '../components/WeekStrip';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { useWeekVisits } from '../hooks/useWeekVisits';

export default function AgendaScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const [view, setView] = useState('day');
  const [selectedDate, selectDate] = useSelectedDate(now);

  const weekStart = startOfISOWeek(selectedDate);
  const { query, visits } = useWeekVisits(weekStart, now);
  const days = groupVisitsByDay(weekStart, visits);
  const shownDays = days.filter(({ date }) => view === 'week' || isSameDay(date, selectedDate));
  const isTodayShown = shownDays.some(({ date }) => isSameDay(date, now));

  function showDay(date) {
    selectDate(date);
    setView('day');
  }

  function openForm() {
    navigation.navigate('VisitForm', { date: selectedDate.toISOString(), returnsToAgenda: true });
  }

  return (
    <Screen
      title={t('visits.title')}
      leading={<ProfileButton />}
      trailing={!isTodayShown && <TodayButton today={now} onPress={() => selectDate(now)} />}
      updatedAt={query.dataUpdatedAt}
    >
      <View className="gap-2 px-4 pb-2 pt-3">
        <AgendaToolbar
          date={selectedDate}
          view={view}
          onDateChange={selectDate}
          onViewChange={setView}
        />
        <WeekStrip
          days={days}
          today={now}
          selectedDate={view === 'day' ? selectedDate : null}
          onSelect={showDay}
        />
      </View>
      <QueryState query={query} errorTitle={t('visits.loadFailed')} skeleton={<AgendaSkeleton />}>
        {() => (
          <AgendaList
            // A new range must not inherit the scroll position of the previous one.
            key={`${view} ${shownDays[0].date.toISOString()}`}
            days={shownDays}
            now={now}
            onRefresh={query.refetch}
            onShowDay={showDay}
            onNewVisit={openForm}
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { formatDate } from '../../../utils/dateFormat';

const MAX_FONT_SCALE = 1.2;

function getDotClassName(visits, isSelected) {
  if (isSelected) return 'bg-on-primary';
  return visits.some((visit) => visit.failedWrite) ? 'bg-error' : 'bg-accent';
}

function getFillClassName({ isSelected, isToday }) {
  if (isSelected) return 'bg-primary';
  return isToday ? 'bg-success-fill' : 'bg-surface';
}

function DayButton({ day: { date, visits }, isSelected, isToday, onPress }) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('visits.agenda.dayHeading', {
        day: formatDate(date, 'weekdayLongDate'),
        count: visits.length,
      })}
      onPress={onPress}
      className={`flex-1 items-center rounded-control py-1.5 active:opacity-70 ${getFillClassName({ isSelected, isToday })}`}
    >
      <Text
        variant="caption"
        color={isSelected ? 'on-primary' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text
        variant="control"
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date.getDate()}
      </Text>
      <View
        className={`mt-1 h-[5px] w-[5px] rounded-full ${getDotClassName(visits, isSelected)} ${visits.length > 0 ? 'opacity-100' : 'opacity-0'}`}
      />
    </Pressable>
  );
}

/** The seven `days` of a week, with a dot under each one that has visits. */
export default function WeekStrip({ days, today, selectedDate, onSelect }) {
  const { t } = useTranslation();

  return (
    <Card role="radiogroup" aria-label={t('visits.agenda.day')} className="flex-row p-1.5">
      {days.map((day) => (
        <DayButton
          key={day.date.getDay()}
          day={day}
          isSelected={selectedDate !== null && isSameDay(day.date, selectedDate)}
          isToday={isSameDay(day.date, today)}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Card>
  );
}

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import times from 'lodash/times';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import IconButton from '../../../src/components/IconButton';
import Text from '../../../src/components/Text';
import { useThemeColors } from '../../../src/styles/theme';
import { formatDate } from '../../../src/utils/dateFormat';

const WEEK_COUNT = 6;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / daysInWeek}%`,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  circle: { position: 'absolute', width: 40, height: 40, borderRadius: 20 },
});

function getDayColor(date, selectedDate, month) {
  if (isSameDay(date, selectedDate)) return 'on-primary';
  if (isToday(date)) return 'link';
  return isSameMonth(date, month) ? 'foreground' : 'tertiary';
}

/** A month grid like the inline date picker of iOS. */
export default function MonthCalendar({ value, minimumDate, onChange }) {
  const colors = useThemeColors();
  const [month, setMonth] = useState(startOfMonth(value));
  const dates = times(WEEK_COUNT * daysInWeek, (index) => addDays(startOfISOWeek(month), index));

  return (
    <View>
      <View style={styles.header}>
        <Text variant="control" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, daysInWeek).map((date) => (
          <View key={date.getDay()} style={styles.cell}>
            <Text variant="caption" color="secondary">
              {formatDate(date, 'weekday')}
            </Text>
          </View>
        ))}
        {dates.map((date) => (
          <Pressable
            key={date.toISOString()}
            role="button"
            aria-label={formatDate(date, 'weekdayLongDate')}
            disabled={date < minimumDate}
            onPress={() => onChange(date)}
            style={[styles.cell, date < minimumDate && styles.disabled]}
          >
            {isSameDay(date, value) && (
              <View style={[styles.circle, { backgroundColor: colors.primary }]} />
            )}
            <Text
              variant={isSameMonth(date, month) ? 'control' : 'input'}
              color={getDayColor(date, value, month)}
            >
              {date.getDate()}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

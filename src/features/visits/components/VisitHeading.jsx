import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';
import { uses24HourClock } from '../../../utils/locale';
import { isBooked } from '../visitRules';
import { formatVisitTimeRange, getPillProps, getSyncState, getVisitState } from '../visitText';

export default function VisitHeading({ visit, now }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  const date = formatDate(visit.start, 'weekdayLongDate');
  const relativeDay = formatRelativeDay(visit.start, now, 'weekdayLongDate');
  const states = [isBooked(visit) && getVisitState(visit, now), getSyncState(visit)].filter(
    Boolean,
  );

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink">
        <Text variant="detail" color="secondary">
          {relativeDay === date ? date : t('visits.detail.relativeDate', { relativeDay, date })}
        </Text>
        <Text
          role="heading"
          aria-level={2}
          variant={uses24HourClock() ? 'display' : 'title'}
          isTabular
        >
          {formatVisitTimeRange(visit)}
        </Text>
      </View>
      <View className={`gap-1.5 ${isNarrow ? 'shrink flex-row flex-wrap' : 'items-end'}`}>
        {states.map((state) => (
          <Pill key={state} {...getPillProps(state, visit, now)} />
        ))}
      </View>
    </View>
  );
}

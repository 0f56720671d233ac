import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';
import { isBooked } from '../visitRules';
import { formatVisitTimeRange, getPillProps, getSyncState, getVisitState } from '../visitText';

export default function VisitHeading({ visit, now }) {
  const { t } = useTranslation();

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
        <Text role="heading" aria-level={2} variant="display" isTabular>
          {formatVisitTimeRange(visit)}
        </Text>
      </View>
      <View className="items-start gap-1">
        {states.map((state) => (
          <Pill key={state} {...getPillProps(state, visit, now)} />
        ))}
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../../../components/Icon';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatRelativeDay, formatTime } from '../../../utils/dateFormat';
import { uses24HourClock } from '../../../utils/locale';
import { useAssignedProperty } from '../hooks/useAssignedProperty';
import { blocksTime } from '../scheduleRules';
import { getPillProps, getSyncState, getVisitState } from '../visitText';

function DetailLine({ icon, text }) {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={icon} size={14} color="tertiary" />
      </View>
      <Text variant="caption" color="secondary" numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/**
 * A visit in a Card or a RowGroup; it opens Visit Detail. `hasDate` adds the day, for a list that
 * spans days, and `hasAddress={false}` suits a list of one property's visits.
 */
export default function VisitRow({ visit, hasDate = false, hasAddress = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const property = useAssignedProperty(visit.propertyId);

  const state = getSyncState(visit) ?? getVisitState(visit, now);
  const hasPill = state !== 'scheduled';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {/* The column fits the widest time, so that the rows align. */}
      <View className={uses24HourClock() ? 'min-w-[50px]' : 'min-w-[74px]'}>
        <Text variant="strong" isTabular>
          {formatTime(visit.start)}
        </Text>
        <Text variant="caption" color="secondary">
          {t('visits.minutes', { minutes: visit.durationMin })}
        </Text>
      </View>
      <View
        className={`-ml-1 w-[3px] self-stretch rounded-full ${blocksTime(visit) ? 'bg-accent' : 'bg-input-border'}`}
      />
      {/* The pill wraps under the texts when it would squeeze them. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="shrink">
          <Text variant="strong" numberOfLines={2}>
            {visit.prospectName}
          </Text>
          {hasDate && (
            <DetailLine icon="calendar-blank-outline" text={formatRelativeDay(visit.start, now)} />
          )}
          {hasAddress && property && <DetailLine icon="home-outline" text={property.addressLine} />}
        </View>
        {hasPill && <Pill {...getPillProps(state, visit, now)} />}
      </View>
      {!hasPill && <Icon name="chevron-right" color="tertiary" />}
    </Pressable>
  );
}

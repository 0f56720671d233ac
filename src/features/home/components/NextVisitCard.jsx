import { useNavigation } from '@react-navigation/native';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Photo from '../../../components/Photo';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatRelativeDay, formatTime } from '../../../utils/dateFormat';
import { callPhone } from '../../../utils/externalApps';
import { uses24HourClock } from '../../../utils/locale';
import { useAssignedProperty } from '../../visits/hooks/useAssignedProperty';
import { getAccessWindowStart, getVisitEnd, hasStarted } from '../../visits/visitRules';
import { formatVisitTimeRange, getPillProps, getSyncState } from '../../visits/visitText';

function CountdownPill({ visit, now }) {
  const { t } = useTranslation();
  const isRunning = hasStarted(visit, now);
  const targetTime = isRunning ? getVisitEnd(visit) : visit.start;
  const minutes = differenceInMinutes(targetTime, now, { roundingMethod: 'ceil' });

  if (!isRunning && minutes > minutesInHour) {
    return (
      <Pill tone="info" icon="calendar-blank-outline" label={formatRelativeDay(visit.start, now)} />
    );
  }

  const labelKey = isRunning ? 'home.nextVisit.endsIn' : 'home.nextVisit.startsIn';
  return <Pill tone="success" icon="clock-outline" label={t(labelKey, { minutes })} />;
}

export default function NextVisitCard({ visit, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const property = useAssignedProperty(visit.propertyId);
  const windowStart = getAccessWindowStart(visit);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        className="gap-3 px-4 pb-3 pt-4 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="secondary">
            {t(hasStarted(visit, now) ? 'home.nextVisit.runningTitle' : 'home.nextVisit.title')}
          </Text>
          <CountdownPill visit={visit} now={now} />
        </View>
        <View className="flex-row items-center gap-3">
          <Photo
            path={property?.images[0]?.thumbnailUrl}
            className="h-[68px] w-[68px] rounded-control"
          />
          <View className="flex-1">
            <Text variant={isNarrow && !uses24HourClock() ? 'control' : 'heading'} isTabular>
              {formatVisitTimeRange(visit)}
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {visit.prospectName}
            </Text>
            {property && (
              <Text variant="caption" color="secondary">
                {`${property.addressLine}, ${property.district}`}
              </Text>
            )}
            {getSyncState(visit) === 'pending' && (
              <Pill {...getPillProps('pending', visit, now)} className="mt-1.5 self-start" />
            )}
          </View>
          {!isNarrow && <Icon name="chevron-right" color="tertiary" />}
        </View>
      </Pressable>
      <View className="flex-row items-center gap-3 px-4 pb-4">
        <Button
          label={t('visits.detail.getAccessCode')}
          icon={isNarrow ? undefined : 'key-variant'}
          className="flex-1"
          onPress={() => navigation.navigate('AccessCode', { visitId: visit.id })}
        />
        <IconButton
          label={t('home.nextVisit.call', { name: visit.prospectName })}
          icon="phone-outline"
          variant="outlined"
          onPress={() => callPhone(visit.prospectPhone)}
        />
      </View>
      {now < windowStart && (
        <Text variant="caption" color="secondary" className="-mt-2 px-4 pb-3">
          {t('home.nextVisit.codeAvailableFrom', { time: formatTime(windowStart) })}
        </Text>
      )}
    </Card>
  );
}

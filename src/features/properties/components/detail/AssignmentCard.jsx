import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import DetailList from '../../../../components/DetailList';
import IconTile from '../../../../components/IconTile';
import Row from '../../../../components/Row';
import { formatDate } from '../../../../utils/dateFormat';
import { formatAmount, formatPrice } from '../../../../utils/numberFormat';

const STATE_ICONS = {
  reserved: { icon: 'bookmark-check-outline', tone: 'warning' },
  marketing: { icon: 'bullhorn-outline', tone: 'info' },
  leased: { icon: 'file-sign', tone: 'success' },
  ended: { icon: 'archive-outline', tone: 'neutral' },
};

function getLeaseDetails({ leaseStart, leaseEnd, monthlyRent, monthlyCommission, currency }, t) {
  return [
    { label: t('assignments.card.leaseStart'), value: formatDate(leaseStart, 'fullDate') },
    { label: t('assignments.card.leaseEnd'), value: formatDate(leaseEnd, 'fullDate') },
    { label: t('properties.monthlyRent'), value: formatPrice(monthlyRent, currency) },
    { label: t('properties.monthlyCommission'), value: formatAmount(monthlyCommission, currency) },
  ];
}

function getReservationDetails({ property, reservedAt, endedAt }, t) {
  const lockName = property.lockName ?? t('assignments.card.lockInstalled');
  return [
    { label: t('properties.monthlyRent'), value: formatPrice(property.rent, property.currency) },
    { label: t('assignments.card.reservedOn'), value: formatDate(reservedAt, 'fullDate') },
    endedAt
      ? { label: t('assignments.card.withdrawnOn'), value: formatDate(endedAt, 'fullDate') }
      : {
          label: t('assignments.card.lock'),
          value: property.lockId ? lockName : t('assignments.card.noLock'),
        },
  ];
}

export default function AssignmentCard({ assignment }) {
  const { t } = useTranslation();
  const details = assignment.leaseStart
    ? getLeaseDetails(assignment, t)
    : getReservationDetails(assignment, t);
  const isWithdrawn = assignment.state === 'ended' && !assignment.leaseStart;
  const keyPrefix = `assignments.card.${isWithdrawn ? 'withdrawn' : assignment.state}`;

  return (
    <Card>
      <Row
        leading={<IconTile {...STATE_ICONS[assignment.state]} />}
        title={t(`${keyPrefix}.title`)}
        subtitle={t(`${keyPrefix}.message`)}
      />
      <View className="px-4 pb-4">
        <DetailList items={details} />
      </View>
    </Card>
  );
}

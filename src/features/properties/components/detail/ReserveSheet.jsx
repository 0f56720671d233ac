import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../../components/ConfirmSheet';
import DetailList from '../../../../components/DetailList';
import ErrorNotice from '../../../../components/ErrorNotice';
import Notice from '../../../../components/Notice';
import Text from '../../../../components/Text';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useIsShort } from '../../../../hooks/useIsShort';
import { formatAmount } from '../../../../utils/numberFormat';
import { useAssignmentQuota } from '../../../assignments/hooks/useAssignmentQuota';
import { useReserveProperty } from '../../hooks/useReserveProperty';
import { formatMonthlyRent, formatRoomsAndArea } from '../../propertyFormat';
import PropertySummary from '../PropertySummary';

export default function ReserveSheet({ property, isOpen, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShort = useIsShort();
  const quota = useAssignmentQuota();
  const reserveMutation = useReserveProperty(property);
  const { estimatedEarnings, currency } = property;
  const error = property.isTaken ? null : reserveMutation.error;
  const hasNotice = !isOnline || Boolean(error);

  const details = [
    { label: t('properties.reserve.cost'), value: t('properties.reserve.free') },
    {
      label: t('properties.signingBonus'),
      value: formatAmount(estimatedEarnings.signing, currency),
    },
    {
      label: t('properties.monthlyCommission'),
      value: formatAmount(estimatedEarnings.monthly, currency),
    },
  ];
  if (quota && !quota.isReached) {
    // After a success the quota includes this property, while the sheet is still sliding out.
    const activeCount = quota.activeCount + (reserveMutation.isSuccess ? 0 : 1);
    details.push({
      label: t('properties.reserve.quotaLabel'),
      value: t('properties.reserve.quotaValue', { activeCount, limit: quota.limit }),
    });
  }

  function dismissSheet() {
    reserveMutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('properties.reserve.title')}
      confirmLabel={t('properties.reserve.confirm')}
      isBusy={reserveMutation.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={() => reserveMutation.mutate(undefined, { onSuccess: onClose })}
      onClose={dismissSheet}
    >
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={t('errors.network_error')} />
      )}
      <PropertySummary
        property={property}
        subtitle={`${formatRoomsAndArea(property)} · ${formatMonthlyRent(property)}`}
      />
      <DetailList items={details} />
      {!(isShort && hasNotice) && (
        <Text variant="detail" color="secondary">
          {t('properties.reserve.explanation')}
        </Text>
      )}
    </ConfirmSheet>
  );
}

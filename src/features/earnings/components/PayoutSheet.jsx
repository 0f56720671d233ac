import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import DetailList from '../../../components/DetailList';
import IconButton from '../../../components/IconButton';
import Pill from '../../../components/Pill';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { usePlatformSettings } from '../../../hooks/usePlatformSettings';
import { formatDate } from '../../../utils/dateFormat';
import { callPhone, composeEmail } from '../../../utils/externalApps';
import { formatAmount } from '../../../utils/numberFormat';
import { buildInquiryEmail, formatCalculation, getStatusPillProps } from '../payoutText';
import LargeAmount from './LargeAmount';

function InquiryActions({ line, settings }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-3">
      <Button
        label={t('earnings.line.ask')}
        icon="email-outline"
        variant="secondary"
        className="flex-1"
        onPress={() => composeEmail(settings.operationsEmail, buildInquiryEmail(line))}
      />
      <IconButton
        label={t('earnings.line.call')}
        icon="phone-outline"
        variant="outlined"
        onPress={() => callPhone(settings.operationsPhone)}
      />
    </View>
  );
}

export default function PayoutSheet({ line, isOpen, onClose }) {
  const { t } = useTranslation();
  const { data: settings } = usePlatformSettings();
  const details = [
    { label: t('earnings.line.property'), value: line.property.addressLine },
    { label: t('earnings.line.calculation'), value: formatCalculation(line) },
    { label: t('earnings.line.leaseStart'), value: formatDate(line.leaseStart, 'fullDate') },
    { label: t('earnings.line.leaseEnd'), value: formatDate(line.leaseEnd, 'fullDate') },
    { label: t('earnings.line.dueDate'), value: formatDate(line.dueDate, 'fullDate') },
    {
      label: t('earnings.line.paymentDate'),
      value: line.paidAt ? formatDate(line.paidAt, 'fullDate') : t('earnings.line.notPaid'),
    },
  ];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`earnings.kinds.${line.kind}`)}
      footer={settings && <InquiryActions line={line} settings={settings} />}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <LargeAmount text={formatAmount(line.amount, line.currency)} />
        <Pill {...getStatusPillProps(line.status)} />
      </View>
      <Text variant="detail" color="secondary">
        {t(`earnings.line.explanations.${line.status}`)}
      </Text>
      <DetailList items={details} />
    </Sheet>
  );
}

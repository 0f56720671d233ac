import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatAmount } from '../../../utils/numberFormat';
import { formatCalculation, getStatusPillProps, KIND_ICONS } from '../payoutText';

const MAX_TRAILING_AMOUNT_LENGTH = 12;

export default function PayoutRow({ line, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const amount = formatAmount(line.amount, line.currency);
  const isAmountBelow = amount.length * fontScale > MAX_TRAILING_AMOUNT_LENGTH;
  const amountAndStatus = (
    <View
      className={
        isAmountBelow ? 'mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1' : 'items-end gap-1'
      }
    >
      <Text variant="strong" isTabular>
        {amount}
      </Text>
      <Pill {...getStatusPillProps(line.status)} />
    </View>
  );

  return (
    <Row
      leading={!isNarrow && <IconTile {...KIND_ICONS[line.kind]} />}
      title={t(`earnings.kinds.${line.kind}`)}
      subtitle={line.property.addressLine}
      trailing={isAmountBelow ? undefined : amountAndStatus}
      onPress={onPress}
    >
      <Text variant="caption" color="secondary">
        {formatCalculation(line)}
      </Text>
      {isAmountBelow && amountAndStatus}
    </Row>
  );
}

import { Trans } from 'react-i18next';

import Notice from '../../../../components/Notice';
import Text from '../../../../components/Text';
import { formatAmount } from '../../../../utils/numberFormat';

export default function EarningsEstimate({ property: { estimatedEarnings, currency } }) {
  const message = (
    <Trans
      i18nKey="properties.detail.earningsEstimate"
      values={{
        signing: formatAmount(estimatedEarnings.signing, currency),
        monthly: formatAmount(estimatedEarnings.monthly, currency),
      }}
      components={{ amount: <Text variant="label" color="success" /> }}
    />
  );

  return <Notice tone="success" icon="wallet-outline" message={message} />;
}

import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { usePlatformSettings } from '../../../hooks/usePlatformSettings';
import { formatPercent } from '../../../utils/numberFormat';
import { KIND_ICONS } from '../payoutText';

/** Explains the two kinds of payout to a partner who has none yet. */
export default function PayoutRates() {
  const { t } = useTranslation();
  const { data: settings } = usePlatformSettings();
  if (!settings) return null;

  const rates = { signing: settings.signingRate, monthly: settings.monthlyRate };

  return (
    <>
      <SectionHeader title={t('earnings.rates.title')} />
      <RowGroup>
        {Object.entries(rates).map(([kind, rate]) => (
          <Row
            key={kind}
            accessible
            leading={<IconTile {...KIND_ICONS[kind]} />}
            title={t(`earnings.kinds.${kind}`)}
            subtitle={t(`earnings.rates.${kind}`, { rate: formatPercent(rate) })}
          />
        ))}
      </RowGroup>
    </>
  );
}

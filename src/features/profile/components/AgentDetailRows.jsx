import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { usePayoutAccount } from '../../../hooks/useAgent';
import { formatPhone } from '../../../utils/phone';
import { maskIban } from '../ibanRules';

export default function AgentDetailRows({ agent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payoutAccount } = usePayoutAccount();

  function describePayoutAccount() {
    if (!agent.hasPayoutAccount) return t('profile.payout.missing');
    // The payout account is not stored on the phone, so it is unknown until it has been fetched.
    if (!payoutAccount?.iban) return t('profile.payout.added');
    return `${payoutAccount.payoutHolder} · ${maskIban(payoutAccount.iban)}`;
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="card-account-phone-outline" tone="info" />}
        title={t('profile.contact.title')}
        subtitle={formatPhone(agent.phone)}
        onPress={() => navigation.navigate('ContactDetails')}
      />
      <Row
        leading={
          <IconTile icon="bank-outline" tone={agent.hasPayoutAccount ? 'success' : 'warning'} />
        }
        title={t('profile.payout.title')}
        subtitle={describePayoutAccount()}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </RowGroup>
  );
}

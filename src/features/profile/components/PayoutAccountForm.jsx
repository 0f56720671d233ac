import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import FormScreen from '../../../components/FormScreen';
import IconTile from '../../../components/IconTile';
import PasswordField from '../../../components/PasswordField';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { useAgent } from '../../../hooks/useAgent';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { showSuccessToast } from '../../../utils/toast';
import { useUpdateAgent } from '../hooks/useUpdateAgent';
import { formatIban, maskIban } from '../ibanRules';
import { existingPayoutAccountSchema, newPayoutAccountSchema } from '../profileSchemas';

// Android's predictive keyboards duplicate characters when the text is rewritten during typing.
const IBAN_KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export default function PayoutAccountForm({ payoutAccount: { iban: savedIban, payoutHolder } }) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  const updateMutation = useUpdateAgent();
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: savedIban ? existingPayoutAccountSchema : newPayoutAccountSchema,
    defaultValues: { payoutHolder: payoutHolder ?? agent.fullName, iban: '', currentPassword: '' },
    mutation: updateMutation,
    fieldByErrorCode: { invalid_password: 'currentPassword' },
    onSuccess: () => showSuccessToast(t('profile.payout.saved')),
  });

  return (
    <FormScreen
      title={t('profile.payout.title')}
      submitLabel={t('common.save')}
      hasChanges={form.formState.isDirty}
      isSaved={updateMutation.isSuccess}
      {...submitProps}
    >
      <Text color="secondary">{t('profile.payout.introduction')}</Text>
      {savedIban && (
        <RowGroup>
          <Row
            leading={<IconTile icon="bank-outline" tone="success" />}
            title={maskIban(savedIban)}
            subtitle={payoutHolder}
            trailing={<Pill label={t('profile.payout.current')} tone="success" />}
          />
        </RowGroup>
      )}
      <TextField
        control={form.control}
        name="payoutHolder"
        label={t('profile.payout.holder')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('iban')}
      />
      <TextField
        control={form.control}
        name="iban"
        label={savedIban ? t('profile.payout.newIban') : t('profile.payout.iban')}
        hint={savedIban ? t('profile.payout.newIbanHint') : t('profile.payout.ibanHint')}
        formatText={formatIban}
        keyboardType={IBAN_KEYBOARD_TYPE}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps('currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.payout.password')}
        hint={t('profile.payout.passwordHint')}
        {...lastFieldProps}
      />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';

import EmailField from '../../../components/EmailField';
import ExplanationList from '../../../components/ExplanationList';
import FormScreen from '../../../components/FormScreen';
import LinkButton from '../../../components/LinkButton';
import NewPasswordField from '../../../components/NewPasswordField';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { createAccountSchema } from '../authSchemas';
import { useCreateAccount } from '../hooks/useCreateAccount';

const PARTNER_STEPS = [
  { name: 'apply', icon: 'account-edit-outline', tone: 'info' },
  { name: 'train', icon: 'school-outline', tone: 'highlight' },
  { name: 'earn', icon: 'key-variant', tone: 'success' },
];

export default function CreateAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: createAccountSchema,
    defaultValues: { email: '', password: '' },
    mutation: useCreateAccount(),
    fieldByErrorCode: { email_taken: 'email' },
  });

  return (
    <FormScreen
      title={t('auth.createAccount.title')}
      submitLabel={t('auth.createAccount.title')}
      {...submitProps}
    >
      <ScreenIntroduction
        title={t('auth.createAccount.heading')}
        message={t('auth.createAccount.introduction')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        textContentType="username"
        {...getNextFieldProps('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...lastFieldProps}
      />
      <LinkButton
        label={t('auth.createAccount.signIn')}
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        className="self-start"
      />
      <ExplanationList keyPrefix="auth.createAccount.steps" items={PARTNER_STEPS} />
      <LinkButton
        label={t('common.readPrivacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
        className="self-start"
      />
    </FormScreen>
  );
}

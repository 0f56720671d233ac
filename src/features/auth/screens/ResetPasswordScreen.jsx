import { useTranslation } from 'react-i18next';

import FormScreen from '../../../components/FormScreen';
import NewPasswordField from '../../../components/NewPasswordField';
import Notice from '../../../components/Notice';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import TextField from '../../../components/TextField';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { resetPasswordSchema } from '../authSchemas';
import ResendCodeButton from '../components/ResendCodeButton';
import { useResetPassword } from '../hooks/usePasswordReset';

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    mutation: useResetPassword(email),
    fieldByErrorCode: { invalid_reset_code: 'code' },
  });

  return (
    <FormScreen
      title={t('auth.resetPassword.title')}
      submitLabel={t('auth.resetPassword.submit')}
      {...submitProps}
    >
      <ScreenIntroduction
        title={t('auth.resetPassword.heading')}
        message={t('auth.resetPassword.introduction', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.resetPassword.code')}
        icon="dialpad"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextFieldProps('newPassword')}
      />
      <ResendCodeButton email={email} onSent={() => form.resetField('code')} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('common.newPassword')}
        {...lastFieldProps}
      />
      <Notice tone="neutral" message={t('common.newPasswordEffects')} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';

import EmailField from '../../../components/EmailField';
import FormScreen from '../../../components/FormScreen';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { forgotPasswordSchema } from '../authSchemas';
import { useRequestPasswordReset } from '../hooks/usePasswordReset';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, submitProps, lastFieldProps } = useMutationForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    mutation: useRequestPasswordReset(),
    onSuccess: (response, { email }) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <FormScreen
      title={t('auth.forgotPassword.title')}
      submitLabel={t('auth.forgotPassword.submit')}
      {...submitProps}
    >
      <ScreenIntroduction
        title={t('auth.forgotPassword.heading')}
        message={t('auth.forgotPassword.introduction')}
      />
      <EmailField control={form.control} name="email" label={t('auth.email')} {...lastFieldProps} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';

import EmailField from '../../../components/EmailField';
import FormScreen from '../../../components/FormScreen';
import LinkButton from '../../../components/LinkButton';
import PasswordField from '../../../components/PasswordField';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { signInSchema } from '../authSchemas';
import { useSignIn } from '../hooks/useSignIn';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    mutation: useSignIn(),
  });

  return (
    <FormScreen
      title={t('auth.signIn.title')}
      submitLabel={t('auth.signIn.title')}
      {...submitProps}
    >
      <ScreenIntroduction
        title={t('auth.signIn.heading')}
        message={t('auth.signIn.introduction')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        {...getNextFieldProps('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...lastFieldProps}
      />
      <LinkButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="self-end"
      />
    </FormScreen>
  );
}

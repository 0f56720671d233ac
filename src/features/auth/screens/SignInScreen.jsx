import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EmailField from '../../../components/EmailField';
import FormScreen from '../../../components/FormScreen';
import LinkButton from '../../../components/LinkButton';
import PasswordField from '../../../components/PasswordField';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import { setServerFieldErrors } from '../../../utils/validation';
import { signInSchema } from '../authSchemas';
import { useSignIn } from '../hooks/useSignIn';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const signInMutation = useSignIn();
  const form = useForm({
    resolver: joiResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = form.handleSubmit((credentials) =>
    signInMutation.mutate(credentials, { onError: (error) => setServerFieldErrors(form, error) }),
  );

  return (
    <FormScreen
      title={t('auth.signIn.title')}
      submitLabel={t('auth.signIn.title')}
      onSubmit={submitForm}
      isSubmitting={signInMutation.isPending}
      submitError={signInMutation.error}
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
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <LinkButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="self-end"
      />
    </FormScreen>
  );
}

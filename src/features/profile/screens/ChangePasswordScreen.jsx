import { useTranslation } from 'react-i18next';

import FormScreen from '../../../components/FormScreen';
import NewPasswordField from '../../../components/NewPasswordField';
import Notice from '../../../components/Notice';
import PasswordField from '../../../components/PasswordField';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { showSuccessToast } from '../../../utils/toast';
import { useChangePassword } from '../hooks/useChangePassword';
import { changePasswordSchema } from '../profileSchemas';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changeMutation = useChangePassword();
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation: changeMutation,
    fieldByErrorCode: { invalid_password: 'currentPassword' },
    onSuccess: () => showSuccessToast(t('profile.password.changed')),
  });

  return (
    <FormScreen
      title={t('profile.password.title')}
      submitLabel={t('profile.password.title')}
      hasChanges={form.formState.isDirty}
      isSaved={changeMutation.isSuccess}
      {...submitProps}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.password.current')}
        hint={t('profile.password.currentHint')}
        {...getNextFieldProps('newPassword')}
      />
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

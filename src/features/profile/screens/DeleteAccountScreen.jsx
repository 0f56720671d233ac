import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import ExplanationList from '../../../components/ExplanationList';
import FormScreen from '../../../components/FormScreen';
import PasswordField from '../../../components/PasswordField';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { deleteAccountSchema } from '../profileSchemas';

const DELETION_EFFECTS = [
  { name: 'ended', icon: 'key-remove', tone: 'warning' },
  { name: 'erased', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'kept', icon: 'archive-outline', tone: 'neutral' },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { form, submitProps } = useMutationForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    mutation: useDeleteAccount(),
    fieldByErrorCode: { invalid_password: 'password' },
  });
  const requestConfirmation = form.handleSubmit(() => setIsSheetOpen(true));

  function confirmDeletion() {
    setIsSheetOpen(false);
    submitProps.onSubmit();
  }

  return (
    <FormScreen
      {...submitProps}
      title={t('profile.deletion.title')}
      submitLabel={t('profile.deletion.title')}
      submitVariant="destructive"
      onSubmit={requestConfirmation}
    >
      <ExplanationList keyPrefix="profile.deletion.effects" items={DELETION_EFFECTS} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('profile.deletion.password')}
        hint={t('profile.deletion.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={requestConfirmation}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.cancel')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormScreen>
  );
}

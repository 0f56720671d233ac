import { useTranslation } from 'react-i18next';

import EmailField from '../../../components/EmailField';
import FormScreen from '../../../components/FormScreen';
import PhoneField from '../../../components/PhoneField';
import Text from '../../../components/Text';
import { useAgent } from '../../../hooks/useAgent';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { formatPhone } from '../../../utils/phone';
import { showSuccessToast } from '../../../utils/toast';
import ListingPreview from '../components/ListingPreview';
import { useUpdateAgent } from '../hooks/useUpdateAgent';
import { contactDetailsSchema } from '../profileSchemas';

export default function ContactDetailsScreen() {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  const updateMutation = useUpdateAgent();
  const { form, submitProps, getNextFieldProps, lastFieldProps } = useMutationForm({
    schema: contactDetailsSchema,
    defaultValues: { phone: formatPhone(agent.phone), publicEmail: agent.publicEmail ?? '' },
    mutation: updateMutation,
    onSuccess: () => showSuccessToast(t('profile.contact.saved')),
  });

  return (
    <FormScreen
      title={t('profile.contact.title')}
      submitLabel={t('common.save')}
      hasChanges={form.formState.isDirty}
      isSaved={updateMutation.isSuccess}
      {...submitProps}
    >
      <Text color="secondary">{t('profile.contact.introduction')}</Text>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('profile.contact.phone')}
        autoComplete="tel"
        {...getNextFieldProps('publicEmail')}
      />
      <EmailField
        control={form.control}
        name="publicEmail"
        label={t('profile.contact.publicEmail')}
        hint={t('profile.contact.publicEmailHint')}
        {...lastFieldProps}
      />
      <ListingPreview agent={agent} control={form.control} />
    </FormScreen>
  );
}

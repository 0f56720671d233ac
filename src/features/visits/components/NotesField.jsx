import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField';

export default function NotesField(fieldProps) {
  const { t } = useTranslation();

  return <TextField name="notes" label={t('visits.form.notes')} multiline {...fieldProps} />;
}

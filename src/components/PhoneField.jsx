import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhone, normalizePhone } from '../utils/phone';
import TextField from './TextField';

/** A phone input that shows the international number to which it completes a national one. */
export default function PhoneField({ control, name, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name });
  const completedPhone = text.includes('+') ? null : normalizePhone(text);

  return (
    <TextField
      control={control}
      name={name}
      icon="phone-outline"
      inputMode="tel"
      hint={
        completedPhone ? t('common.phoneCompleted', { phone: formatPhone(completedPhone) }) : hint
      }
      {...fieldProps}
    />
  );
}

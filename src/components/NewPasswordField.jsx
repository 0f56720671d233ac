import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../utils/validation';
import PasswordField from './PasswordField';

export default function NewPasswordField(fieldProps) {
  const { t } = useTranslation();

  return (
    <PasswordField
      hint={t('common.newPasswordHint')}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...fieldProps}
    />
  );
}

import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { usePlatformSettings } from '../../../hooks/usePlatformSettings';
import { callPhone } from '../../../utils/externalApps';

export default function CallOperationsButton(buttonProps) {
  const { t } = useTranslation();
  const { data: settings } = usePlatformSettings();

  if (!settings) return null;
  return (
    <Button
      label={t('accessCodes.callOperations')}
      icon="headset"
      onPress={() => callPhone(settings.operationsPhone)}
      {...buttonProps}
    />
  );
}

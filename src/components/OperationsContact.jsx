import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { usePlatformSettings } from '../hooks/usePlatformSettings';
import { callPhone, composeEmail } from '../utils/externalApps';
import { formatPhone } from '../utils/phone';
import IconTile from './IconTile';
import Row from './Row';
import RowGroup from './RowGroup';
import SectionHeader from './SectionHeader';

export default function OperationsContact() {
  const { t } = useTranslation();
  const { data: settings } = usePlatformSettings();
  // On a narrow screen the email address needs the chevron's width.
  const trailing = useIsNarrow() ? false : undefined;

  if (!settings) return null;

  return (
    <>
      <SectionHeader title={t('common.operationsContact.title')} />
      <RowGroup>
        <Row
          leading={<IconTile icon="phone-outline" />}
          title={t('common.operationsContact.call')}
          subtitle={formatPhone(settings.operationsPhone)}
          trailing={trailing}
          onPress={() => callPhone(settings.operationsPhone)}
        />
        <Row
          leading={<IconTile icon="email-outline" />}
          title={t('common.operationsContact.email')}
          subtitle={settings.operationsEmail}
          trailing={trailing}
          onPress={() => composeEmail(settings.operationsEmail)}
        />
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowWithAction from '../../../components/RowWithAction';
import { formatDate } from '../../../utils/dateFormat';

export default function SessionRow({ session, onSignOut }) {
  const { t } = useTranslation();
  const deviceName = session.deviceName ?? t('profile.security.unnamedPhone');

  if (session.isCurrent) {
    return (
      <Row
        leading={<IconTile icon="cellphone-check" tone="success" />}
        title={t('profile.security.thisPhone')}
        subtitle={t('profile.security.signedInOn', {
          date: formatDate(session.createdAt, 'fullDate'),
        })}
      />
    );
  }

  return (
    <RowWithAction
      leading={<IconTile icon="cellphone" />}
      title={deviceName}
      subtitle={t('profile.security.lastUsedOn', {
        date: formatDate(session.lastUsedAt, 'fullDate'),
      })}
      action={{
        label: t('profile.signOut.action'),
        accessibleLabel: t('profile.security.signOutPhone', { deviceName }),
        color: 'error',
        onPress: () => onSignOut({ id: session.id, deviceName }),
      }}
    />
  );
}

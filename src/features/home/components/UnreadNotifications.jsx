import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import LinkButton from '../../../components/LinkButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import SectionState from '../../../components/SectionState';
import NotificationRow from '../../notifications/components/NotificationRow';
import { useNotifications } from '../../notifications/hooks/useNotifications';
import { groupUnreadNotifications } from '../homeRules';

const MAX_ROW_COUNT = 3;

function UpdateList({ notifications }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updates } = groupUnreadNotifications(notifications);
  if (updates.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.updates.title')}
        trailing={
          <LinkButton
            label={t('home.updates.openAll')}
            onPress={() => navigation.navigate('Notifications')}
          />
        }
      />
      <RowGroup>
        {updates.slice(0, MAX_ROW_COUNT).map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </RowGroup>
    </>
  );
}

export default function UnreadNotifications() {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();

  return (
    <SectionState query={notificationsQuery} errorTitle={t('notifications.loadFailed')}>
      {({ notifications }) => <UpdateList notifications={notifications} />}
    </SectionState>
  );
}

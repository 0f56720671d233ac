import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Notice from '../../../components/Notice';
import OperationsContact from '../../../components/OperationsContact';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import Text from '../../../components/Text';
import { APP_VERSION } from '../../../config/appVersion';
import { useAgent } from '../../../hooks/useAgent';
import AgentDetailRows from '../components/AgentDetailRows';
import IdentityCard from '../components/IdentityCard';
import NotificationPreferences from '../components/NotificationPreferences';
import SignOutButton from '../components/SignOutButton';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: agent, dataUpdatedAt } = useAgent();

  return (
    <Screen title={t('profile.title')} updatedAt={dataUpdatedAt}>
      <ScreenScrollView>
        {agent ? (
          <>
            <IdentityCard agent={agent} />
            <AgentDetailRows agent={agent} />
            <NotificationPreferences agent={agent} />
          </>
        ) : (
          <Notice
            title={t('profile.unregistered.title')}
            message={t('profile.unregistered.message')}
            action={{ label: t('profile.unregistered.action'), onPress: () => navigation.goBack() }}
          />
        )}
        <RowGroup>
          <Row
            leading={<IconTile icon="shield-key-outline" />}
            title={t('profile.security.title')}
            subtitle={t('profile.security.subtitle')}
            onPress={() => navigation.navigate('Security')}
          />
          <Row
            leading={<IconTile icon="file-lock-outline" />}
            title={t('profile.privacy.title')}
            subtitle={t('profile.privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <OperationsContact />
        <SignOutButton />
        <Text variant="caption" color="tertiary" className="text-center">
          {t('profile.version', { version: APP_VERSION })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

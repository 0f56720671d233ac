import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import SectionState from '../../../components/SectionState';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import Text from '../../../components/Text';
import { useAgent } from '../../../hooks/useAgent';
import SessionList from '../components/SessionList';
import { useSessions } from '../hooks/useSessions';

export default function SecurityScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  const sessionsQuery = useSessions();
  const skeleton = (
    <Skeleton className="">
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );

  return (
    <Screen title={t('profile.security.title')} updatedAt={sessionsQuery.dataUpdatedAt}>
      <ScreenScrollView onRefresh={sessionsQuery.refetch}>
        <RowGroup>
          {agent && (
            <Row
              leading={<IconTile icon="email-outline" />}
              title={t('profile.security.email')}
              subtitle={agent.email}
            />
          )}
          <Row
            leading={<IconTile icon="lock-outline" />}
            title={t('profile.password.title')}
            subtitle={t('profile.password.subtitle')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <SectionHeader title={t('profile.security.phones')} />
        <Text variant="detail" color="secondary" className="-mt-2">
          {t('profile.security.phonesIntroduction')}
        </Text>
        <SectionState
          query={sessionsQuery}
          errorTitle={t('profile.security.loadFailed')}
          skeleton={skeleton}
        >
          {(sessions) => <SessionList sessions={sessions} />}
        </SectionState>
      </ScreenScrollView>
    </Screen>
  );
}

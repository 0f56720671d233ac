import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import Skeleton from '../components/Skeleton';
import SkeletonRows from '../components/SkeletonRows';
import SignOutButton from '../features/profile/components/SignOutButton';

/** Shown until `agentQuery` has data. Profile is not reachable yet, so a failure offers Sign out. */
export default function AgentLoadingScreen({ agentQuery }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={2} leadingClassName="h-16 w-16" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );

  return (
    <Screen title={t('common.appName')} leading={null}>
      <View className="flex-1">
        <QueryState
          query={agentQuery}
          errorTitle={t('common.accountLoadFailed')}
          skeleton={skeleton}
        />
      </View>
      {(agentQuery.isPaused || agentQuery.failureCount > 0) && (
        <ScreenFooter>
          <SignOutButton />
        </ScreenFooter>
      )}
    </Screen>
  );
}

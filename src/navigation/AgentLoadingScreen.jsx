import { useTranslation } from 'react-i18next';

import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenScrollView from '../components/ScreenScrollView';
import Skeleton from '../components/Skeleton';
import SkeletonRows from '../components/SkeletonRows';
import SignOutButton from '../features/profile/components/SignOutButton';

/** Shown until `agentQuery` has data. Profile is not reachable yet, so a failure offers Sign out. */
export default function AgentLoadingScreen({ agentQuery }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton className="gap-3">
      <SkeletonRows rowCount={2} leadingClassName="h-16 w-16" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );

  return (
    <Screen title={t('common.appName')} leading={null}>
      <ScreenScrollView>
        <QueryState query={agentQuery} skeleton={skeleton} />
      </ScreenScrollView>
      {(agentQuery.isPaused || agentQuery.failureCount > 0) && (
        <ScreenFooter>
          <SignOutButton />
        </ScreenFooter>
      )}
    </Screen>
  );
}

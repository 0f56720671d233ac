import { useTranslation } from 'react-i18next';

import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import SkeletonRows from '../components/SkeletonRows';
import { useVisitSync } from '../features/visits/hooks/useVisitSync';
import { useAgent } from '../hooks/useAgent';
import ApplicantNavigator from './ApplicantNavigator';
import PartnerNavigator from './PartnerNavigator';
import { useAccountDataCleanup } from './useAccountDataCleanup';

/** Chooses the navigator for the agent's status. Only an active agent gets the partner screens. */
export default function SignedInNavigator() {
  const { t } = useTranslation();
  const agentQuery = useAgent();
  const status = agentQuery.data?.status;

  useVisitSync({ isPaused: status !== 'active' });
  useAccountDataCleanup({ isSuspended: status === 'suspended' });

  if (agentQuery.data === undefined) {
    return (
      <Screen title={t('common.appName')} leading={null}>
        <QueryState
          query={agentQuery}
          skeleton={
            <Skeleton>
              <SkeletonRows rowCount={2} leadingClassName="h-16 w-16" />
              <SkeletonRows rowCount={3} />
            </Skeleton>
          }
        />
      </Screen>
    );
  }

  return status === 'active' ? <PartnerNavigator /> : <ApplicantNavigator />;
}

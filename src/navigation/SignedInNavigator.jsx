import { useAccessCodeErasure } from '../features/accessCodes/hooks/useAccessCodeErasure';
import { useVisitSync } from '../features/visits/hooks/useVisitSync';
import { useAgent } from '../hooks/useAgent';
import AgentLoadingScreen from './AgentLoadingScreen';
import ApplicantNavigator from './ApplicantNavigator';
import PartnerNavigator from './PartnerNavigator';
import { useAccountDataCleanup } from './useAccountDataCleanup';
import { useLiveUpdates } from './useLiveUpdates';
import { useScreenViewReporting } from './useScreenViewReporting';

/** Chooses the navigator for the agent's status. Only an active agent gets the partner screens. */
export default function SignedInNavigator() {
  const agentQuery = useAgent();
  const status = agentQuery.data?.status;

  useVisitSync({ isPaused: status !== 'active' });
  useLiveUpdates({ isRegistered: Boolean(agentQuery.data) });
  useAccessCodeErasure();
  useAccountDataCleanup({ isSuspended: status === 'suspended' });
  useScreenViewReporting({ isEnabled: Boolean(agentQuery.data?.usageDataEnabled) });

  if (agentQuery.data === undefined) return <AgentLoadingScreen agentQuery={agentQuery} />;
  if (status === 'active') return <PartnerNavigator />;
  return <ApplicantNavigator isRegistered={agentQuery.data !== null} />;
}

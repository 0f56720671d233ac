import { useQuery } from '@tanstack/react-query';
import omit from 'lodash/omit';

import { accountKeys } from '../config/queryKeys';
import { fetchAgent } from '../services/agentService';

// This query is persisted, and the payout account must never reach AsyncStorage.
async function fetchAgentWithoutPayoutAccount() {
  const agent = await fetchAgent();
  return agent && omit(agent, ['iban', 'payoutHolder']);
}

/** Queries the signed-in agent. `data` is null before registration. */
export function useAgent() {
  return useQuery({
    queryKey: accountKeys.agent(),
    queryFn: fetchAgentWithoutPayoutAccount,
    meta: { persist: true },
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { accountKeys } from '../config/queryKeys';
import { fetchAgent } from '../services/agentService';

// These fields must never reach AsyncStorage, so they have a query that is not persisted.
const PAYOUT_FIELDS = ['iban', 'payoutHolder'];

async function fetchAgentWithoutPayoutAccount() {
  const agent = await fetchAgent();
  return agent && omit(agent, PAYOUT_FIELDS);
}

async function fetchPayoutAccount() {
  return pick(await fetchAgent(), PAYOUT_FIELDS);
}

/** Queries the signed-in agent. `data` is null before registration. */
export function useAgent() {
  return useQuery({
    queryKey: accountKeys.agent(),
    queryFn: fetchAgentWithoutPayoutAccount,
    meta: { persist: true },
  });
}

/** Queries the agent's `{ iban, payoutHolder }`. Both are null until the agent adds them. */
export function usePayoutAccount() {
  return useQuery({ queryKey: accountKeys.payoutAccount(), queryFn: fetchPayoutAccount });
}

/** Returns a function that writes the agent of a mutation's response to both queries. */
export function useCacheAgent() {
  const queryClient = useQueryClient();

  return async function cacheAgent(agent) {
    // A fetch that started before the mutation would overwrite its result.
    await queryClient.cancelQueries({ queryKey: accountKeys.agent() });
    queryClient.setQueryData(accountKeys.agent(), omit(agent, PAYOUT_FIELDS));
    queryClient.setQueryData(accountKeys.payoutAccount(), pick(agent, PAYOUT_FIELDS));
  };
}

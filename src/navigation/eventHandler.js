import { hashKey } from '@tanstack/react-query';
import throttle from 'lodash/throttle';

import { accountKeys, partnerKeys } from '../config/queryKeys';
import {
  confirmAccessCode,
  confirmAllAccessCodes,
} from '../features/accessCodes/accessCodeRequests';
import { findLatestAssignment } from '../features/assignments/assignmentRules';
import { refetchVisit } from '../features/visits/visitCache';

const REFETCH_INTERVAL_MS = 2000;
const ALL_QUERIES_KEY = [];
const REUSE_FETCH_IN_FLIGHT = { cancelRefetch: false };

/** Maps each server event to the data that it makes stale. */
export function createEventHandler(queryClient) {
  const throttledRefetches = new Map();

  async function refetchQuery(query) {
    const filters = { queryKey: query.queryKey, exact: true };
    // A fetch in flight can predate the event, so another follows it. If it were cancelled instead,
    // frequent events would let no fetch finish on a slow connection.
    if (query.state.fetchStatus === 'fetching') {
      await queryClient.refetchQueries(filters, REUSE_FETCH_IN_FLIGHT);
    }
    await queryClient.invalidateQueries(filters, REUSE_FETCH_IN_FLIGHT);
  }

  function refetchQueries(queryKey) {
    queryClient.getQueryCache().findAll({ queryKey }).forEach(refetchQuery);
  }

  // The first event of a burst refetches at once, and the others share one refetch per interval.
  function scheduleRefetch(queryKey) {
    const queryHash = hashKey(queryKey);
    if (!throttledRefetches.has(queryHash)) {
      throttledRefetches.set(queryHash, throttle(refetchQueries, REFETCH_INTERVAL_MS));
    }
    throttledRefetches.get(queryHash)(queryKey);
  }

  function isAssignedProperty(propertyId) {
    const assignments = queryClient.getQueryData(partnerKeys.assignments()) ?? [];
    return findLatestAssignment(assignments, propertyId) !== undefined;
  }

  function handleEvent({ type, id }) {
    switch (type) {
      // The server keeps no events for a closed socket, so every connection follows a gap.
      case 'ready':
      case 'resync':
        confirmAllAccessCodes();
        scheduleRefetch(ALL_QUERIES_KEY);
        break;
      case 'access_code_changed':
        confirmAccessCode(id);
        break;
      case 'agent_changed':
        scheduleRefetch(accountKeys.agent());
        scheduleRefetch(accountKeys.trainingModules());
        break;
      case 'property_changed':
        scheduleRefetch(partnerKeys.properties());
        if (isAssignedProperty(id)) scheduleRefetch(partnerKeys.assignments());
        break;
      case 'assignment_changed':
        scheduleRefetch(partnerKeys.assignments());
        scheduleRefetch(partnerKeys.properties());
        scheduleRefetch(partnerKeys.payouts());
        break;
      case 'visit_changed':
        refetchVisit(queryClient, id).catch(() => scheduleRefetch(partnerKeys.visits()));
        break;
      case 'payout_changed':
        scheduleRefetch(partnerKeys.payouts());
        break;
      case 'notification_created':
      case 'notifications_changed':
        scheduleRefetch(partnerKeys.notifications());
        break;
    }
  }

  return {
    handleEvent,
    cancelRefetches: () => throttledRefetches.forEach((refetch) => refetch.cancel()),
  };
}

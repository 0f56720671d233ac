import { useSessionStore } from '../../../stores/sessionStore';
import { useQueueStore } from '../queue/queueStore';

const NO_WRITES = [];

/** Returns the signed-in account's unsent visit writes, failed ones included. */
export function useVisitWrites() {
  const accountId = useSessionStore((state) => state.accountId);
  return useQueueStore((writesByAccountId) => writesByAccountId[accountId] ?? NO_WRITES);
}

import { createQueryClient } from '../../../config/queryClient';
import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisit } from '../../../services/visitService';
import { getCachedVisit, refetchVisit } from '../visitCache';
import { buildVisit } from './builders';

jest.mock('../../../services/visitService', () => ({ fetchVisit: jest.fn() }));

test('a slow response does not restore a visit that was deleted after it', async () => {
  const visit = buildVisit();
  const queryClient = createQueryClient();
  queryClient.setQueryData(partnerKeys.recentVisits(), [visit]);
  const slowResponse = new Promise((resolve) => setImmediate(resolve, visit));
  fetchVisit.mockReturnValueOnce(slowResponse).mockResolvedValueOnce(null);

  await Promise.all([refetchVisit(queryClient, visit.id), refetchVisit(queryClient, visit.id)]);

  expect(getCachedVisit(queryClient, visit.id)).toBeUndefined();
});

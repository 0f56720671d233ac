import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../config/queryClient';
import { partnerKeys } from '../../config/queryKeys';
import { createEventHandler } from '../eventHandler';

beforeEach(() => jest.useFakeTimers());

/** Handles `ready` while the first fetch of a query is in flight. */
function handleReadyDuringFetch() {
  const queryClient = createQueryClient();
  const firstResponse = Promise.withResolvers();
  const secondResponse = Promise.withResolvers();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(firstResponse.promise)
    .mockReturnValueOnce(secondResponse.promise);
  const observer = new QueryObserver(queryClient, { queryKey: partnerKeys.payouts(), queryFn });
  observer.subscribe(() => {});

  createEventHandler(queryClient).handleEvent({ type: 'ready' });
  return { observer, firstResponse, secondResponse };
}

test('an event does not discard the response of a fetch in flight', async () => {
  const { observer, firstResponse } = handleReadyDuringFetch();

  firstResponse.resolve('first');
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().data).toBe('first');
});

test('a fetch that started before an event is followed by another', async () => {
  const { observer, firstResponse, secondResponse } = handleReadyDuringFetch();

  firstResponse.resolve('first');
  secondResponse.resolve('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().data).toBe('second');
});

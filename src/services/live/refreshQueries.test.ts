import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../queryClient';
import { refreshQueries } from './refreshQueries';

function startFirstRequest() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('submitted').mockResolvedValue('approved');
  new QueryObserver(queryClient, { queryKey: ['plans'], queryFn }).subscribe(jest.fn());
  return { queryClient, queryFn };
}

test('a change during the first request is fetched afterwards', async () => {
  const { queryClient } = startFirstRequest();

  await refreshQueries(queryClient, ['plans']);

  expect(queryClient.getQueryData(['plans'])).toBe('approved');
});

test('changes during one request share the next request', async () => {
  const { queryClient, queryFn } = startFirstRequest();

  await Promise.all([
    refreshQueries(queryClient, ['plans']),
    refreshQueries(queryClient, ['plans']),
  ]);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a running request does not delay the refetch of another query', async () => {
  jest.useFakeTimers();
  const { queryClient } = startFirstRequest();
  void queryClient.prefetchQuery({
    queryKey: ['plans', 'detail'],
    queryFn: () => new Promise(jest.fn()),
  });

  void refreshQueries(queryClient, ['plans']);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(['plans'])).toBe('approved');
});

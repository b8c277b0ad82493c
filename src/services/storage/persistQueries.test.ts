import { QueryClient } from '@tanstack/react-query';

import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { clearSession, useSessionStore } from '../../store/sessionStore';
import { persistQueries } from './persistQueries';

function prefetchPlans(queryClient: QueryClient, tab: string, planCount: number) {
  return Promise.all(
    Array.from({ length: planCount }, (_, index) =>
      queryClient.prefetchQuery({
        queryKey: [tab, index],
        queryFn: () => ({ status: 'approved' }),
      }),
    ),
  );
}

async function createLargeCache() {
  useSessionStore.setState({ session: { token: 'token', userId: 'user', email: 'a@example.org' } });
  const fileStore = createMemoryFileStore();
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { isPersisted: true } } },
  });
  await prefetchPlans(queryClient, 'upcoming', 100);
  await persistQueries(queryClient, fileStore, jest.fn());
  return { fileStore, queryClient, writeSpy: jest.spyOn(fileStore, 'writeText') };
}

beforeEach(() => jest.useFakeTimers());

test('prefetches into a large cache share one write', async () => {
  const { queryClient, writeSpy } = await createLargeCache();

  await prefetchPlans(queryClient, 'pending', 10);
  await prefetchPlans(queryClient, 'past', 10);
  await jest.runAllTimersAsync();

  expect(writeSpy).toHaveBeenCalledTimes(1);
});

test('refetches that confirm the restored data share one write', async () => {
  const { queryClient, writeSpy } = await createLargeCache();

  await prefetchPlans(queryClient, 'upcoming', 1);
  await prefetchPlans(queryClient, 'upcoming', 2);
  await jest.runAllTimersAsync();

  expect(writeSpy).toHaveBeenCalledTimes(1);
});

test('a refetch that changes the restored data is written without delay', async () => {
  const { queryClient, writeSpy } = await createLargeCache();

  await queryClient.prefetchQuery({
    queryKey: ['upcoming', 0],
    queryFn: () => ({ status: 'rejected' }),
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(writeSpy).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('rejected'));
});

test('a changed record in a large cache is written without delay', async () => {
  const { queryClient, writeSpy } = await createLargeCache();

  queryClient.setQueryData(['upcoming', 0], { status: 'rejected' });
  await jest.advanceTimersByTimeAsync(0);

  expect(writeSpy).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('rejected'));
});

test('removing every query takes one write', async () => {
  const { queryClient, writeSpy } = await createLargeCache();

  queryClient.removeQueries();
  await jest.advanceTimersByTimeAsync(0);

  expect(writeSpy).toHaveBeenCalledTimes(1);
});

test('a sign-out on a full disk deletes the file', async () => {
  const { fileStore, queryClient, writeSpy } = await createLargeCache();
  queryClient.setQueryData(['upcoming', 0], { status: 'rejected' });
  await jest.advanceTimersByTimeAsync(0);
  writeSpy.mockRejectedValue(new Error('ENOSPC'));

  clearSession();
  queryClient.removeQueries();
  await jest.advanceTimersByTimeAsync(0);

  expect(await fileStore.listFileNames()).toEqual([]);
});

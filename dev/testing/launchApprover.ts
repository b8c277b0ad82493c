import { buildUnregisteredAccount } from '../fakes/accountFactory';
import type { StubRecords } from '../stub-api/records';
import { createStubApi, type StubApi } from '../stub-api/stubApi';
import { launchSignedIn } from './launchApp';

export async function launchApprover(
  records: Partial<StubRecords> = {},
): Promise<Awaited<ReturnType<typeof launchSignedIn>> & { api: StubApi }> {
  const account = buildUnregisteredAccount({ user: { role: 'approver' } });
  const api = createStubApi({ account, ...records });
  return { api, ...(await launchSignedIn(api)) };
}

import type { APIRequestContext } from '@playwright/test';
import { subHours } from 'date-fns';

import type { DronePage } from '../../src/types/api';
import { createUser, fetchAs, sendRequestAs, type TestUser } from './accounts';

/** `user` joins a new organization, logs one flight named "Mast survey" and loses the membership. */
export async function createFormerOperator(
  request: APIRequestContext,
  user: TestUser,
  cause: 'pilotRemoved' | 'operatorClosed',
): Promise<void> {
  const admin = await createUser(request, 'orgAdmin', { withFlightLogs: true });
  const pilotId = crypto.randomUUID();
  await sendRequestAs(request, admin, 'POST', '/pilots', {
    data: { id: pilotId, inviteEmail: user.email },
  });
  await sendRequestAs(request, user, 'POST', `/pilots/${pilotId}/accept`);
  const drones = await sendRequestAs<DronePage>(request, admin, 'GET', '/drones');
  await sendRequestAs(request, user, 'PUT', `/flight-logs/${crypto.randomUUID()}`, {
    data: {
      pilotId,
      droneId: drones.items[0]!.id,
      actualStart: subHours(Date.now(), 25),
      actualEnd: subHours(Date.now(), 24),
      maxHeightM: 40,
      purpose: 'Mast survey',
    },
  });
  const deletedPath = cause === 'pilotRemoved' ? `/pilots/${pilotId}` : '/account';
  await fetchAs(request, admin, 'DELETE', deletedPath);
}

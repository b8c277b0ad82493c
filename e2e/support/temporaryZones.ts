import type { APIRequestContext, Page } from '@playwright/test';
import { addHours } from 'date-fns';

import { getAreaBounds } from '../../src/domain/geometry/area';
import type { TemporaryZone } from '../../src/types/api';
import type { Position } from '../../src/types/geometry';
import { sendRequestAs, type TestUser } from './accounts';
import { getMapShapes, showBounds } from './map';
import { reserveOpenPosition } from './plans';
import { pressButton } from './signIn';

/** Prohibits flights for the next hour, by default at an unused position. */
export async function createTemporaryZone(
  request: APIRequestContext,
  approver: TestUser,
  name: string,
  center?: Position,
): Promise<TemporaryZone> {
  const start = new Date();
  return sendRequestAs(request, approver, 'PUT', `/temporary-zones/${crypto.randomUUID()}`, {
    data: {
      name,
      area: { type: 'Circle', center: center ?? (await reserveOpenPosition()), radiusM: 400 },
      lowerM: 0,
      upperM: 150,
      start,
      end: addHours(start, 1),
      restriction: 'prohibited',
      reason: 'A rescue helicopter is operating here.',
    },
  });
}

/** From the approver's map, fills in a prohibited zone of 500 m around `center` that starts now. */
export async function fillTemporaryZoneForm(
  page: Page,
  center: Position,
  name: string,
): Promise<void> {
  await getMapShapes(page).first().waitFor({ state: 'attached' });
  await showBounds(page, getAreaBounds({ type: 'Circle', center, radiusM: 500 }));
  await pressButton(page, 'New temporary zone');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Rescue');
}

import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import type { Plan } from '../../src/types/api';
import { createUser, launchAs, type TestUser } from './accounts';
import { openUpcomingPlan } from './flightPass';
import { createPlan } from './plans';
import { pressButton } from './signIn';

function bookNextDay(page: Page, user: TestUser, { area, start }: Plan): Promise<Plan> {
  return createPlan(page.request, user, {
    site: 'open',
    status: 'approved',
    purpose: 'Quarry mapping',
    area,
    start: addDays(start, 1).toISOString(),
  });
}

/** Opens the copy of a plan whose drone, pilot and area are all booked on the next day. */
export async function launchConflictingCopy(page: Page): Promise<void> {
  const user = await createUser(page.request, 'operator');
  const source = await createPlan(page.request, user, { site: 'open', status: 'approved' });
  await bookNextDay(page, user, source);
  await bookNextDay(page, await createUser(page.request, 'operator'), source);
  await launchAs(page, user);
  await openUpcomingPlan(page);
  await pressButton(page, 'Copy to a new date');
}

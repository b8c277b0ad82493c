import { addHours, startOfHour } from 'date-fns';

import { buildMessage, buildNotification, buildPlan } from '../fakes/planFactory';
import { transitionPlan } from './planRecords';

const now = new Date();

function buildSubmittedPlan(purpose: string, hoursUntilStart: number) {
  const start = addHours(startOfHour(now), hoursUntilStart);
  const draft = buildPlan({
    status: 'draft',
    purpose,
    area: { type: 'Circle', center: [6.16, 49.63], radiusM: 300 },
    start: start.toISOString(),
    end: addHours(start, 2).toISOString(),
    verdict: 'approvalRequired',
    atsCoordination: true,
    createdAt: now.toISOString(),
    submittedAt: now.toISOString(),
  });
  return transitionPlan(draft, { toStatus: 'submitted' });
}

export const SUBMITTED_PLAN = buildSubmittedPlan('Roof inspection', 26);

const approvedPlan = transitionPlan(buildSubmittedPlan('Facade survey', 3), {
  toStatus: 'approved',
  actor: 'authority',
});
const message = buildMessage({ planId: SUBMITTED_PLAN.id, sentAt: now.toISOString() });

export const OWNER_PLAN_RECORDS = {
  plans: [approvedPlan, { ...SUBMITTED_PLAN, lastMessage: message, unreadMessageCount: 1 }],
  messages: [message],
  notifications: [buildNotification({ targetId: approvedPlan.id, sentAt: now.toISOString() })],
};

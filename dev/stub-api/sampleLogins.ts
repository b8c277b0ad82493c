import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildAccount,
  buildDocument,
  buildDrone,
  buildInvitedPilot,
  buildOperator,
  buildOperatorDetail,
  buildOrgPilotAccount,
  buildPilot,
  buildUnregisteredAccount,
} from '../fakes/accountFactory';
import { buildPlanReview } from '../fakes/planFactory';
import type { StubRecords } from './records';
import { OWNER_PLAN_RECORDS, SUBMITTED_PLAN } from './samplePlans';

type UserRecords = Omit<
  StubRecords,
  | 'checkResponse'
  | 'country'
  | 'feeds'
  | 'mails'
  | 'preflight'
  | 'temporaryZoneImpact'
  | 'zoneDelta'
>;

const pdf = new Blob([readFileSync(path.join(__dirname, 'sample-insurance.pdf'))], {
  type: 'application/pdf',
});
const insurance = buildDocument({ sizeBytes: pdf.size });

const BASE_RECORDS = {
  documents: [],
  drones: [],
  sites: [],
  fileByDocumentId: { [insurance.id]: pdf },
  flightLogs: [],
  operators: [],
  pilots: [],
  plans: [],
  planReviews: [],
  temporaryZones: [],
  messages: [],
  notifications: [],
};

const adminAccount = buildAccount({
  counts: { activeDrones: 1, activePilots: 2, invitedPilots: 1 },
});

/** Each user has a distinct `id`, by which the app separates their cached data. */
export const RECORDS_BY_LOGIN_LABEL: Record<string, UserRecords> = {
  Individual: {
    ...BASE_RECORDS,
    account: buildAccount({
      user: { id: 'individual', email: 'individual@example.org', role: 'operator' },
      operator: buildOperator({ type: 'individual', legalName: 'Sample Photographer' }),
      pilot: buildPilot({
        inviteEmail: 'individual@example.org',
        name: 'Sample Photographer',
        isOwner: true,
        availableActions: ['edit'],
      }),
      availableActions: ['uploadDocument', 'addDrone'],
    }),
    documents: [insurance],
    drones: [buildDrone()],
  },
  'Org admin': {
    ...BASE_RECORDS,
    ...OWNER_PLAN_RECORDS,
    account: adminAccount,
    documents: [insurance],
    drones: [buildDrone()],
    pilots: [adminAccount.pilot!, buildPilot(), buildInvitedPilot()],
  },
  'Org pilot': {
    ...BASE_RECORDS,
    ...OWNER_PLAN_RECORDS,
    account: buildOrgPilotAccount({ user: { id: 'pilot' } }),
    drones: [buildDrone({ availableActions: [] })],
  },
  Approver: {
    ...BASE_RECORDS,
    account: buildUnregisteredAccount({
      user: { id: 'approver', email: 'approver@example.org', role: 'approver' },
    }),
    operators: [buildOperatorDetail({ documents: [insurance] })],
    planReviews: [
      buildPlanReview({
        plan: { ...SUBMITTED_PLAN, availableActions: ['message', 'approve', 'reject'] },
        documents: [insurance],
      }),
    ],
  },
};

/** The default dates and day counts agree with `TEST_NOW`, 9 January 2027. */
import type {
  Account,
  ChecklistStep,
  Document,
  Drone,
  FormerOperator,
  Operator,
  OperatorDetail,
  Pilot,
  User,
} from '../../src/types/api';

const USER_ID = '00000000-0000-4000-9000-000000000001';
const OPERATOR_ID = '00000000-0000-4000-9000-000000000002';
const OWN_PILOT_ID = '00000000-0000-4000-9000-000000000003';

const CHECKLIST_STEPS: ChecklistStep[] = [
  'registration',
  'certificate',
  'drone',
  'submission',
  'activation',
];

let recordCount = 0;

export function createRecordId(): string {
  recordCount += 1;
  return `00000000-0000-4000-a000-${String(recordCount).padStart(12, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'admin@example.org',
    role: 'orgAdmin',
    operatorId: OPERATOR_ID,
    language: 'en',
    createdAt: '2027-01-07T09:00:00Z',
    ...overrides,
  };
}

/** The active organization to which the other builders' records belong. */
export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: OPERATOR_ID,
    type: 'organization',
    legalName: 'Sample Surveys',
    registrationNo: 'LUX0sample00000x',
    country: 'LU',
    status: 'active',
    statusReason: null,
    ownerUserId: USER_ID,
    version: 1,
    submittedAt: '2027-01-07T09:00:00Z',
    ...overrides,
  };
}

/** A submitted registration with a unique `id`, as an approver sees it. */
export function buildOperatorDetail(overrides: Partial<OperatorDetail> = {}): OperatorDetail {
  return {
    ...buildOperator({
      id: createRecordId(),
      legalName: 'Sample Agriculture',
      registrationNo: 'LUX0sample00003d',
      status: 'submitted',
    }),
    owner: {
      email: 'agriculture@example.org',
      name: 'Sample Agronomist',
      phone: '+352 000 000 301',
      certNo: 'LUX-RP-sample000301',
      certExpires: '2030-06-12',
      certStatus: 'valid',
      certDaysUntilExpiry: 1250,
    },
    documents: [],
    duplicates: [],
    isOwnOperator: false,
    availableActions: ['activate', 'return'],
    ...overrides,
  };
}

/** An active pilot with a unique `id` and a valid certificate, as their admin sees them. */
export function buildPilot(overrides: Partial<Pilot> = {}): Pilot {
  return {
    id: createRecordId(),
    operatorId: OPERATOR_ID,
    userId: createRecordId(),
    inviteEmail: 'pilot@example.org',
    name: 'Sample Pilot',
    phone: '+352 000 000 102',
    certNo: 'LUX-RP-sample000102',
    certExpires: '2030-06-12',
    certStatus: 'valid',
    certDaysUntilExpiry: 1250,
    status: 'active',
    isOwner: false,
    droneIds: [],
    createdAt: '2027-01-07T09:00:00Z',
    availableActions: ['edit', 'assignDrones', 'remove'],
    ...overrides,
  };
}

export function buildInvitedPilot(overrides: Partial<Pilot> = {}): Pilot {
  return buildPilot({
    userId: null,
    inviteEmail: 'invitee@example.org',
    name: null,
    phone: null,
    certNo: null,
    certExpires: null,
    certStatus: null,
    certDaysUntilExpiry: null,
    status: 'invited',
    availableActions: ['edit', 'assignDrones', 'resendInvitation', 'remove'],
    ...overrides,
  });
}

/** A C2 drone with a unique `id`. */
export function buildDrone(overrides: Partial<Drone> = {}): Drone {
  return {
    id: createRecordId(),
    operatorId: OPERATOR_ID,
    name: 'Survey One',
    manufacturer: 'DJI',
    model: 'Mavic 3 Enterprise',
    serial: 'SAMPLE0M3E24017',
    classMark: 'C2',
    massG: 1050,
    remoteId: null,
    archived: false,
    availableActions: ['edit', overrides.archived ? 'restore' : 'archive'],
    ...overrides,
  };
}

/** A valid insurance certificate with a unique `id`. */
export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: createRecordId(),
    operatorId: OPERATOR_ID,
    pilotId: null,
    pilotName: null,
    type: 'insurance',
    fileName: 'insurance.pdf',
    contentType: 'application/pdf',
    sizeBytes: 184_000,
    expiresAt: '2028-03-03',
    status: 'valid',
    daysUntilExpiry: 419,
    uploadedAt: '2027-01-07T09:00:00Z',
    availableActions: ['edit', 'replace', 'delete'],
    ...overrides,
  };
}

export function buildFormerOperator(overrides: Partial<FormerOperator> = {}): FormerOperator {
  return {
    id: createRecordId(),
    legalName: 'Sample Films',
    flightCount: 12,
    lastFlightAt: '2026-11-20T12:00:00Z',
    ...overrides,
  };
}

type AccountOverrides = Partial<Omit<Account, 'user'>> & { user?: Partial<User> };

/** The admin of an active organization, with a complete checklist. */
export function buildAccount(overrides: AccountOverrides = {}): Account {
  const user = buildUser(overrides.user);
  return {
    operator: buildOperator(),
    pilot: buildPilot({
      id: OWN_PILOT_ID,
      userId: USER_ID,
      inviteEmail: user.email,
      name: 'Sample Admin',
      isOwner: true,
      availableActions: ['edit', 'assignDrones'],
    }),
    invitations: [],
    formerOperators: [],
    checklist: CHECKLIST_STEPS.map((step) => ({ step, isDone: true })),
    counts: { activeDrones: 1, activePilots: 1, invitedPilots: 0 },
    availableActions: ['uploadDocument', 'addDrone', 'managePilots'],
    uploadableDocumentTypes: [
      'operatorRegistration',
      'insurance',
      'pilotCompetency',
      'authorisation',
      'other',
    ],
    retentionDays: 1095,
    ...overrides,
    user,
  };
}

/** A user who belongs to no operator. */
export function buildUnregisteredAccount(overrides: AccountOverrides = {}): Account {
  return buildAccount({
    operator: null,
    pilot: null,
    checklist: CHECKLIST_STEPS.map((step) => ({ step, isDone: false })),
    counts: { activeDrones: 0, activePilots: 0, invitedPilots: 0 },
    availableActions: ['register'],
    uploadableDocumentTypes: [],
    ...overrides,
    user: { email: 'new@example.org', role: 'operator', operatorId: null, ...overrides.user },
  });
}

/** A pilot of an active organization. */
export function buildOrgPilotAccount(overrides: AccountOverrides = {}): Account {
  return buildAccount({
    pilot: buildPilot({ id: OWN_PILOT_ID, userId: USER_ID, availableActions: ['edit'] }),
    availableActions: ['uploadDocument'],
    uploadableDocumentTypes: ['pilotCompetency'],
    ...overrides,
    user: { email: 'pilot@example.org', role: 'orgPilot', ...overrides.user },
  });
}

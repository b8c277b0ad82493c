import { STORED_FORMATS } from './storedFormats';

// What installed apps have on disk and cannot download again. These values must never be edited.
const OUTBOX_V1 = [
  {
    kind: 'planDraft',
    id: 'plan',
    body: {
      area: { type: 'Circle', center: [6.13, 49.61], radiusM: 100 },
      maxHeightM: 50,
      start: '2027-01-09T15:00:00.000Z',
      end: '2027-01-09T16:00:00.000Z',
      category: 'open',
      purpose: 'Survey',
      notes: '',
      droneId: null,
      pilotId: null,
    },
    rejection: null,
  },
  {
    kind: 'flightLog',
    id: 'log',
    body: {
      planId: null,
      purpose: 'Training',
      droneId: 'drone',
      pilotId: 'pilot',
      actualStart: '2027-01-09T09:00:00.000Z',
      actualEnd: '2027-01-09T09:20:00.000Z',
      maxHeightM: 85,
      incident: false,
      notes: '',
    },
    rejection: { code: 'notFound', fieldErrors: [] },
  },
];

const RECORDED_FLIGHTS_V1 = [
  {
    plan: {
      id: 'plan',
      purpose: 'Survey',
      droneId: 'drone',
      pilotId: 'pilot',
      maxHeightM: 50,
      end: '2027-01-09T16:00:00Z',
    },
    legs: [{ id: 'leg', startMs: 1_799_506_800_000, endMs: null }],
  },
];

const MAP_SETTINGS_V1 = {
  mapStyle: 'satellite',
  visibleLayers: { prohibited: true, approvalRequired: true, notice: false },
  isPlanLayerVisible: false,
};

test.each([
  ['outbox-v1', OUTBOX_V1],
  ['recorded-flights-v1', RECORDED_FLIGHTS_V1],
  ['landing-orders-v1', { acknowledgedIds: ['order'] }],
  ['session-v1', { token: 'token', userId: 'user', email: 'pilot@example.org' }],
  ['pending-sign-outs-v1', ['token']],
  ['map-settings-v1', MAP_SETTINGS_V1],
  ['plan-defaults-v1', { droneId: 'drone', pilotId: null }],
  ['preferences-v1', { language: 'de', prefersPilotMode: true }],
  ['server-clock-v1', { offsetMs: -1500 }],
])('%s is read without loss', (name, value) => {
  const format = Object.values(STORED_FORMATS).find((candidate) => candidate.name === name);

  expect(format?.schema.parse(value)).toMatchObject(value);
});

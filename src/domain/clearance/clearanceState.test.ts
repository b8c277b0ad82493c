import {
  buildActiveFlight,
  buildClearance,
  buildClearancePlan,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import type { PlanDetail } from '../../types/api';
import { getDestination } from '../geometry/distance';
import { type ClearanceInput, getClearanceState } from './clearanceState';

const AREA_RADIUS_M = 300;
const GRANTED = buildClearance({ status: 'granted' });
const REVOKED = buildClearance({ status: 'revoked' });

function buildLocation(distanceM: number, accuracyM: number | null): ClearanceInput['location'] {
  const position = getDestination([6.095, 49.645], AREA_RADIUS_M + distanceM, 90);
  return { permission: 'granted', fix: { position, accuracyM }, hasFailed: false };
}

function getState(overrides: Partial<ClearanceInput>) {
  return getClearanceState({
    plan: buildClearancePlan(),
    hasLandingOrder: false,
    location: buildLocation(0, 8),
    isConnected: true,
    nowMs: Date.parse('2027-01-09T13:32:00Z'),
    ...overrides,
  });
}

test.each<[string, string, Partial<PlanDetail>]>([
  ['no request', 'notRequested', {}],
  ['a request', 'pending', { clearance: buildClearance() }],
  [
    'an overdue request',
    'expired',
    { clearance: buildClearance({ expiresAt: '2027-01-09T13:32:00Z' }) },
  ],
  ['an expired request', 'expired', { clearance: buildClearance({ status: 'expired' }) }],
  ['a refusal', 'refused', { clearance: buildClearance({ status: 'refused' }) }],
  [
    'a grant before the start',
    'notYetValid',
    { clearance: { ...GRANTED, validFrom: '2027-01-09T13:32:01Z' } },
  ],
  [
    'a grant at the start',
    'granted',
    { clearance: { ...GRANTED, validFrom: '2027-01-09T13:32:00Z' } },
  ],
  [
    'a grant at its end',
    'ended',
    { clearance: { ...GRANTED, validUntil: '2027-01-09T13:32:00Z' } },
  ],
  ['a grant on a completed plan', 'ended', { clearance: GRANTED, status: 'completed' }],
  ['a grant on a plan in review', 'notApproved', { clearance: GRANTED, status: 'submitted' }],
  ['a grant on a rejected plan', 'notApproved', { clearance: GRANTED, status: 'rejected' }],
  ['a grant on a cancelled plan', 'notApproved', { clearance: GRANTED, status: 'cancelled' }],
  [
    'a grant with a landing order',
    'landingOrdered',
    { clearance: GRANTED, landingOrder: buildLandingOrder() },
  ],
  ['a revocation', 'revoked', { clearance: REVOKED }],
  ['a plan at its end', 'ended', { end: '2027-01-09T13:32:00Z' }],
  ['a plan that needs no clearance', 'notRequired', { needsClearance: false }],
])('%s has the phase %s', (_name, expectedPhase, overrides) => {
  expect(getState({ plan: buildClearancePlan(overrides) }).phase).toBe(expectedPhase);
});

test('a landing order that the plan does not contain yet overrides a grant', () => {
  expect(getState({ plan: buildActiveFlight(), hasLandingOrder: true }).phase).toBe(
    'landingOrdered',
  );
});

test.each([
  ['approved', 'request'],
  ['active', 'closed'],
  ['rejected', 'closed'],
] as const)('a revocation with status=%s has the kind %s', (status, expectedKind) => {
  expect(getState({ plan: buildClearancePlan({ status, clearance: REVOKED }) }).kind).toBe(
    expectedKind,
  );
});

test.each<[string, Partial<ClearanceInput>]>([
  ['tooEarly', { nowMs: Date.parse('2027-01-09T12:59:59Z') }],
  ['offline', { isConnected: false }],
  ['notPilot', { plan: buildClearancePlan({ availableActions: ['message'] }) }],
  ['permissionRequired', { location: { permission: 'undetermined', fix: null, hasFailed: false } }],
  ['permissionDenied', { location: { permission: 'denied', fix: null, hasFailed: false } }],
  ['locating', { location: { permission: 'granted', fix: null, hasFailed: false } }],
  ['positionUnavailable', { location: { permission: 'granted', fix: null, hasFailed: true } }],
  ['positionUnavailable', { location: buildLocation(0, null) }],
  ['positionImprecise', { location: buildLocation(0, 101) }],
  ['tooFar', { location: buildLocation(101, 8) }],
])('reports the blocker %s', (expectedType, overrides) => {
  expect(getState(overrides)).toMatchObject({ blocker: { type: expectedType } });
});

test.each<[string, Partial<ClearanceInput>]>([
  ['at the opening time', { nowMs: Date.parse('2027-01-09T13:00:00Z') }],
  ['in the last second of the plan', { nowMs: Date.parse('2027-01-09T14:44:59Z') }],
  ['99 m from the area with an accuracy of 100 m', { location: buildLocation(99, 100) }],
])('allows a request %s', (_name, overrides) => {
  expect(getState(overrides)).toMatchObject({ kind: 'request', blocker: null });
});

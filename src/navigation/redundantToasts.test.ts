import { buildNotification } from '../../dev/fakes/planFactory';
import { isToastRedundant } from './redundantToasts';

test.each([
  ['message', 'messages', 'Messages', true],
  ['message', 'messages', 'Plan', false],
  ['planStatus', 'plan', 'FlightPass', true],
  ['planStatus', 'plan', 'Messages', false],
  ['clearance', 'plan', 'Plan', false],
  ['clearance', 'plan', 'Clearance', true],
  ['zoneCritical', 'plan', 'Clearance', false],
] as const)('kind=%s targetType=%s on %s returns %s', (kind, targetType, name, expected) => {
  const notification = buildNotification({ kind, targetType, targetId: 'plan-1' });

  expect(isToastRedundant(notification, { name, params: { planId: 'plan-1' } })).toBe(expected);
});

test('the status of another plan is not redundant', () => {
  const notification = buildNotification({ targetId: 'plan-2' });

  expect(isToastRedundant(notification, { name: 'Clearance', params: { planId: 'plan-1' } })).toBe(
    false,
  );
});

import { buildPilot } from '../../../dev/fakes/accountFactory';
import { findDefaultPilot } from './defaultSelection';

test.each([
  ['valid', 'valid', 'admin'],
  ['expired', 'valid', 'admin'],
  [null, 'valid', 'pilot'],
  [null, null, 'admin'],
] as const)(
  'a preferred admin with certStatus=%s and a pilot with certStatus=%s default to the %s',
  (adminStatus, pilotStatus, expectedId) => {
    const pilots = [
      buildPilot({ id: 'pilot', certStatus: pilotStatus }),
      buildPilot({ id: 'admin', certStatus: adminStatus }),
    ];

    expect(findDefaultPilot(pilots, ['admin'])?.id).toBe(expectedId);
  },
);

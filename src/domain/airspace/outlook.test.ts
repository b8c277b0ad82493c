import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { buildRectangle, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { MAX_HEIGHT_M, MAX_START_LEAD_TIME_MS } from '../../constants/limits';
import type { Zone } from '../../types/api';
import { type Airspace, createAirspace } from './airspace';
import { checkAirspace, type Flight } from './check';
import { computeOutlook, SEARCH_DURATION_MS } from './outlook';

const NOW_MS = Date.parse('2027-01-09T13:32:00Z');
const FLIGHT: Flight = {
  area: { type: 'Circle', center: [6.13, 49.61], radiusM: 100 },
  maxHeightM: 120,
  startMs: NOW_MS,
  endMs: NOW_MS + millisecondsInHour,
};

function formatOffset(offsetMs: number) {
  return new Date(NOW_MS + offsetMs).toISOString();
}

function buildAirspace(zones: Zone[], hasZoneData = true) {
  return createAirspace({ zones, coverage: null, hasZoneData });
}

function moveStart(flight: Flight, startMs: number) {
  return { ...flight, startMs, endMs: startMs + flight.endMs - flight.startMs };
}

function getOutlook(airspace: Airspace, flight = FLIGHT) {
  return computeOutlook(airspace, flight, checkAirspace(airspace, flight), NOW_MS);
}

function isAllowed(airspace: Airspace, flight: Flight) {
  return checkAirspace(airspace, flight).verdict === 'allowed';
}

describe('compared with an exhaustive search by checkAirspace', () => {
  const PARAMETERS = { seed: 20270109, numRuns: 200 };
  const GRID_STEP_MS = 30 * millisecondsInMinute;

  /** On the grid or less than a minute before it, so the first Allowed minute is on the grid. */
  const offsetArbitrary = fc
    .tuple(
      fc.oneof(fc.integer({ min: -4, max: 24 }), fc.nat((9 * millisecondsInDay) / GRID_STEP_MS)),
      fc.constantFrom(0, 1, millisecondsInMinute - 1),
    )
    .map(([stepCount, leadMs]) => stepCount * GRID_STEP_MS - leadMs);
  const volumeArbitrary = fc
    .record({
      lowerM: fc.oneof(
        fc.constantFrom(0, 0.5, 50),
        fc.nat(1300).map((value) => value / 10),
      ),
      geometry: fc
        .constantFrom(6.12, 6.125, 6.2)
        .map((west) => buildRectangle([west, 49.6, west + 0.02, 49.62])),
    })
    .map((volume) => buildVolume({ ...volume, upperM: 300 }));
  const intervalsArbitrary = fc.uniqueArray(offsetArbitrary, { maxLength: 10 }).map((offsetsMs) =>
    [...offsetsMs]
      .sort((a, b) => a - b)
      .map(formatOffset)
      .flatMap((end, index, times) => (index % 2 === 1 ? { start: times[index - 1]!, end } : [])),
  );
  const zoneArbitrary = fc
    .record({
      restriction: fc.constantFrom('prohibited', 'approvalRequired', 'conditional', 'info'),
      volumes: fc.array(volumeArbitrary, { minLength: 1, maxLength: 2 }),
      validFrom: fc.option(offsetArbitrary.map(formatOffset), { freq: 2 }),
      validTo: fc.option(offsetArbitrary.map(formatOffset)),
      inactiveIntervals: intervalsArbitrary,
    })
    .map(buildZone);
  const airspaceArbitrary = fc
    .array(zoneArbitrary, { minLength: 1, maxLength: 6 })
    .map((zones) => buildAirspace(zones));
  const flightArbitrary = fc
    .tuple(fc.integer({ min: 1, max: MAX_HEIGHT_M }), fc.nat(30), fc.integer({ min: 1, max: 48 }))
    .map(([maxHeightM, leadHours, quarterHours]) => ({
      ...FLIGHT,
      maxHeightM,
      startMs: NOW_MS + leadHours * millisecondsInHour,
      endMs: NOW_MS + (leadHours + quarterHours / 4) * millisecondsInHour,
    }));

  function assertProperty(predicate: (airspace: Airspace, flight: Flight) => void) {
    fc.assert(fc.property(airspaceArbitrary, flightArbitrary, predicate), PARAMETERS);
  }

  test('allowedHeightM is Allowed and no greater height is', () => {
    const heightsM = Array.from({ length: MAX_HEIGHT_M }, (_, index) => MAX_HEIGHT_M - index);

    assertProperty((airspace, flight) => {
      fc.pre(!isAllowed(airspace, flight));
      const expectedM = heightsM.find((maxHeightM) =>
        isAllowed(airspace, { ...flight, maxHeightM }),
      );

      expect(getOutlook(airspace, flight)?.allowedHeightM).toBe(expectedM ?? null);
    });
  });

  test('allowedStartMs is Allowed and no earlier start is', () => {
    const length = SEARCH_DURATION_MS / GRID_STEP_MS + 1;

    assertProperty((airspace, flight) => {
      fc.pre(!isAllowed(airspace, flight));
      const expectedMs = Array.from(
        { length },
        (_, index) => flight.startMs + index * GRID_STEP_MS,
      ).find((startMs) => isAllowed(airspace, moveStart(flight, startMs)));

      expect(getOutlook(airspace, flight)?.allowedStartMs).toBe(expectedMs ?? null);
    });
  });

  test('each of the 24 hourly verdicts equals the check at its start', () => {
    assertProperty((airspace, flight) => {
      const { hourlyVerdicts } = getOutlook(airspace, flight)!;

      expect(hourlyVerdicts).toHaveLength(24);
      expect(hourlyVerdicts).toEqual(
        hourlyVerdicts.map(({ startMs }) => ({
          startMs,
          verdict: checkAirspace(airspace, moveStart(flight, startMs)).verdict,
        })),
      );
    });
  });
});

test('returns null without a verdict', () => {
  expect(getOutlook(buildAirspace([], false))).toBeNull();
});

test('an Allowed flight has no alternatives and reports the next restriction', () => {
  const airspace = buildAirspace([buildZone({ validFrom: formatOffset(millisecondsInDay) })]);

  expect(getOutlook(airspace)).toMatchObject({
    allowedHeightM: null,
    allowedStartMs: null,
    restrictedFromMs: NOW_MS + millisecondsInDay,
  });
});

test.each([
  [SEARCH_DURATION_MS, NOW_MS + SEARCH_DURATION_MS],
  [SEARCH_DURATION_MS + 1, null],
])('a zone that expires after %d ms gives allowedStartMs=%p', (offsetMs, expectedMs) => {
  const airspace = buildAirspace([buildZone({ validTo: formatOffset(offsetMs) })]);

  expect(getOutlook(airspace)?.allowedStartMs).toBe(expectedMs);
});

test('offers no start beyond MAX_START_LEAD_TIME_MS', () => {
  const zone = buildZone({ validTo: formatOffset(MAX_START_LEAD_TIME_MS + 1) });
  const flight = moveStart(FLIGHT, NOW_MS + MAX_START_LEAD_TIME_MS);

  expect(getOutlook(buildAirspace([zone]), flight)).toMatchObject({
    allowedStartMs: null,
    hourlyVerdicts: [{ verdict: 'prohibited' }],
  });
});

test('selecting an hourly start keeps the same hours', () => {
  const airspace = buildAirspace([]);
  const { hourlyVerdicts } = getOutlook(
    airspace,
    moveStart(FLIGHT, NOW_MS + 3 * millisecondsInDay),
  )!;

  const outlook = getOutlook(airspace, moveStart(FLIGHT, hourlyVerdicts.at(-1)!.startMs));

  expect(outlook?.hourlyVerdicts).toEqual(hourlyVerdicts);
});

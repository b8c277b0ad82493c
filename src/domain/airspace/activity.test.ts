import { buildZone } from '../../../dev/fakes/zoneFactory';
import { getZoneActivity } from './activity';

const formatTime = (time: string) => `2026-06-15T${time}:00Z`;
const parseTime = (time: string) => Date.parse(formatTime(time));

const scheduledZone = buildZone({
  validFrom: formatTime('06:00'),
  validTo: formatTime('20:00'),
  inactiveIntervals: [
    { start: formatTime('05:00'), end: formatTime('08:00') },
    { start: formatTime('12:00'), end: formatTime('14:00') },
  ],
});

describe('getZoneActivity', () => {
  test.each([
    { time: '04:00', isActive: false, nextChange: '08:00' },
    { time: '08:00', isActive: true, nextChange: '12:00' },
    { time: '12:00', isActive: false, nextChange: '14:00' },
    { time: '14:00', isActive: true, nextChange: '20:00' },
  ])('a scheduled zone at $time next changes at $nextChange', ({ time, isActive, nextChange }) => {
    expect(getZoneActivity(scheduledZone, parseTime(time))).toEqual({
      isActive,
      nextChangeMs: parseTime(nextChange),
    });
  });

  test('a permanent zone stays active', () => {
    expect(getZoneActivity(buildZone(), parseTime('10:00'))).toEqual({
      isActive: true,
      nextChangeMs: null,
    });
  });

  test('a future zone becomes active at validFrom', () => {
    const zone = buildZone({ validFrom: formatTime('11:00') });

    expect(getZoneActivity(zone, parseTime('10:00'))).toEqual({
      isActive: false,
      nextChangeMs: parseTime('11:00'),
    });
  });

  test('a zone stays inactive from validTo', () => {
    expect(getZoneActivity(scheduledZone, parseTime('20:00'))).toEqual({
      isActive: false,
      nextChangeMs: null,
    });
  });

  test('a zone that expires during an inactive interval stays inactive', () => {
    const zone = { ...scheduledZone, validTo: formatTime('13:00') };

    expect(getZoneActivity(zone, parseTime('12:30'))).toEqual({
      isActive: false,
      nextChangeMs: null,
    });
  });
});

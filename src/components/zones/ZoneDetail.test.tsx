import { renderAsync, screen } from '@testing-library/react-native';

import { buildNotamDetail, buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { TEST_NOW } from '../../../dev/testing/launchApp';
import { i18n } from '../../i18n';
import type { NotamDetail, Zone } from '../../types/api';
import { ZoneDetail } from './ZoneDetail';
import { ZoneRow } from './ZoneRow';

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  await i18n.changeLanguage('en');
});

function buildNotamMatch(notam: Partial<NotamDetail>, overrides: Partial<Zone> = {}) {
  const zone = buildZone({ kind: 'notam', notam: buildNotamDetail(notam), ...overrides });
  return { zone, volumes: zone.volumes };
}

async function renderNotam(notam: Partial<NotamDetail>, overrides: Partial<Zone> = {}) {
  await renderAsync(<ZoneDetail match={buildNotamMatch(notam, overrides)} />);
}

test.each([
  [{ number: 'S0042/27' }, 'NOTAM S0042/27'],
  [{ isApproximate: true }, 'Approximate outline'],
  [{ supplementReference: 'AIP SUP 004/27' }, 'AIP SUP 004/27'],
])('a NOTAM with %j shows "%s"', async (notam, expectedText) => {
  await renderNotam(notam);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the original text can be selected', async () => {
  await renderNotam({ originalText: 'E) SEE PARA B) BELOW' });

  expect(screen.getByText('E) SEE PARA B) BELOW')).toHaveProp('selectable', true);
});

test.each([
  [{ value: 95, unit: 'fl', reference: 'standardPressure' }, 'ground – FL 95 (2,896 m)'],
  [{ value: 660, unit: 'fl', reference: 'standardPressure' }, 'ground – FL 660 (20,117 m)'],
  [{ value: 800, unit: 'ft', reference: 'ground' }, 'ground – 800 ft (243.8 m) above ground'],
  [{ value: 1500, unit: 'm', reference: 'seaLevel' }, 'ground – 1,500 m above sea level'],
] as const)('the ceiling %j is shown as "%s"', async (publishedUpper, expectedText) => {
  await renderNotam({}, { volumes: [buildVolume({ publishedUpper })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a NOTAM past its estimated end is active until withdrawn', async () => {
  await renderNotam({ isEndEstimated: true, estimatedEnd: '2027-01-05T11:00:00Z' });

  expect(screen.getByText('Until withdrawn')).toBeOnTheScreen();
  expect(screen.getByText('5 Jan 12:00')).toBeOnTheScreen();
});

test('an unparsed schedule is shown with a note that it counts as active', async () => {
  await renderNotam({ isScheduleUnderstood: false }, { schedule: 'ON REQUEST' });

  expect(screen.getByText('ON REQUEST')).toBeOnTheScreen();
  expect(screen.getByText(/counts as active the whole time/)).toBeOnTheScreen();
});

test('a fully parsed NOTAM has no caveat', async () => {
  await renderNotam({}, { schedule: 'DAILY 0800-1600' });

  expect(screen.queryByText(/Approximate|counts as active|withdrawn/)).not.toBeOnTheScreen();
});

test.each(['name', 'ruleText', 'schedule'] as const)(
  '%s is in the current language',
  async (field) => {
    const de = { name: 'Flugschau', ruleText: 'Keine Flüge.', schedule: 'Täglich 08:00–16:00' };
    await i18n.changeLanguage('de');

    await renderNotam({}, { schedule: 'Daily 08:00–16:00', translations: { de } });

    expect(screen.getByText(de[field])).toBeOnTheScreen();
  },
);

test('a row marks an approximate outline', async () => {
  const nowMs = TEST_NOW.getTime();

  await renderAsync(
    <ZoneRow match={buildNotamMatch({ isApproximate: true })} atMs={nowMs} nowMs={nowMs} />,
  );

  expect(screen.getByText('Approximate')).toBeOnTheScreen();
});

import { renderHook } from '@testing-library/react-native';

import { buildCountry, buildZone } from '../../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../../dev/stub-api/records';
import { i18n } from '../../i18n';
import { setAirspaceData } from '../../store/airspaceStore';
import { useZoneNameFormatter } from './useZoneNameFormatter';

const zone = buildZone({
  translations: { de: { name: 'Flughafen', ruleText: null, schedule: null } },
});

beforeEach(async () => {
  await i18n.changeLanguage('de');
  setAirspaceData({ ...buildZoneDelta({ zones: [zone] }), country: buildCountry() });
});

test('a summary takes the translation of the downloaded zone', () => {
  const { result } = renderHook(useZoneNameFormatter);

  expect(result.current({ id: zone.id, name: 'Airport' })).toBe('Flughafen');
});

test('the summary of a withdrawn zone uses its own translation', () => {
  const { result } = renderHook(useZoneNameFormatter);

  expect(
    result.current({ id: 'withdrawn', name: 'Crane', translations: { de: { name: 'Kran' } } }),
  ).toBe('Kran');
});

import { buildVolume } from '../../../dev/fakes/zoneFactory';
import { getEnclosingBand } from './heightBand';

test('the band runs from the lowest floor to the highest ceiling', () => {
  const volumes = [
    buildVolume({ lowerM: 50, upperM: 300 }),
    buildVolume({ lowerM: 30, upperM: 120 }),
  ];

  expect(getEnclosingBand(volumes)).toEqual({ lowerM: 30, upperM: 300 });
});

test('one unlimited volume makes the band unlimited', () => {
  expect(
    getEnclosingBand([buildVolume({ upperM: 120 }), buildVolume({ upperM: null })]).upperM,
  ).toBeNull();
});

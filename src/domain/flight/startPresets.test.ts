import { listStartPresets } from './startPresets';

test.each([
  ['14:32', ['now', 'inTwoHours', 'tonight', 'tomorrow']],
  ['17:00', ['now', 'inTwoHours', 'tomorrow']],
  ['18:15', ['now', 'tonight', 'inTwoHours', 'tomorrow']],
  ['19:00', ['now', 'inTwoHours', 'tomorrow']],
])('the presets at %s are %j', (time, expectedNames) => {
  const presets = listStartPresets(Date.parse(`2027-01-09T${time}+01:00`));

  expect(presets.map(({ name }) => name)).toEqual(expectedNames);
});

test('tonight starts at 19:00 local time', () => {
  expect(listStartPresets(Date.parse('2027-01-09T14:32+01:00'))).toContainEqual({
    name: 'tonight',
    timeMs: Date.parse('2027-01-09T19:00+01:00'),
  });
});

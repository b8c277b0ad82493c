import { parseCoordinates } from './coordinates';

function buildValidResult(latitude: number, longitude: number) {
  return { status: 'valid', position: [expect.closeTo(longitude, 5), expect.closeTo(latitude, 5)] };
}

test.each([
  '49.61, 6.13',
  '49.61,6.13',
  '49.61 6.13',
  '49.61\t6.13\n',
  '\ufeff 49.61 ,\u00a06.13 ',
  '49.61 / 6.13',
  '(49.61, 6.13)',
  '+49.61 +6.13',
  '49,61 6,13',
  '49,61; 6,13',
  '49,61, 6,13',
  '49,61,6,13',
  '49.61°, 6.13°',
  '49.61N 6.13E',
  '49,61° n, 6,13° e',
  'N49.61 E6.13',
  'N 49.61, E 6.13',
  '6.13E 49.61N',
  'E6.13 N49.61',
])('%j is read as decimal degrees', (text) => {
  expect(parseCoordinates(text)).toEqual(buildValidResult(49.61, 6.13));
});

test.each([
  `49°36'42"N 6°07'48"E`,
  '49° 36′ 42″ N, 6° 7′ 48″ E',
  '49º36’42”N 6º07’48”E',
  "49°36'42''N 6°07'48''E",
  `N 49°36'42" E 6°07'48"`,
  `49°36'42" 6°07'48"`,
  `49° 36' 42", 6° 07' 48"`,
  '49 36 42 N 6 07 48 E',
  '49 36 42, 6 07 48',
  '49:36:42N 6:07:48E',
  "49°36.7'N 6°07.8'E",
  "49°36,7' 6°07,8'",
  'N49 36.7 E006 07.8',
  '493642N 0060748E',
  '493642N0060748E',
  '493642.00N - 0060748.00E',
  'N493642 E0060748',
  '4936.7N 00607.8E',
  '493642N 060748E',
])('%j is read as degrees, minutes and seconds', (text) => {
  expect(parseCoordinates(text)).toEqual(buildValidResult(49.611667, 6.13));
});

test.each([
  ['-17.55, -149.61', -17.55, -149.61],
  ['−17,55 −149,61', -17.55, -149.61],
  ['17.55S 149.61W', -17.55, -149.61],
  ['1733S 14936W', -17.55, -149.6],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['49, 6', 49, 6],
  ['90, -180', 90, -180],
])('%j is latitude %d and longitude %d', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual(buildValidResult(latitude, longitude));
});

test.each(['90.01, 6', '49, -180.01', "49°60'N 6°07'E", '493660N 0060748E', '2600000, 1200000'])(
  '%j is out of range',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ status: 'outOfRange' });
  },
);

test.each([
  '',
  'airport',
  '49.61',
  '49,61',
  '49.61,',
  "49°36'",
  '49 36 42 N',
  '8075-3',
  'S9 2',
  'R 55 D',
  '49.61N 6.13S',
  'S-49.61 E6.13',
  '49.61N -6.13E',
  '49.61, 6.13, 300',
  '49.6.1, 6.13',
  '1e2, 3',
])('%j is not coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({ status: 'notCoordinates' });
});

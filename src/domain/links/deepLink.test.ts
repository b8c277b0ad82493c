import { parseDeepLink } from './deepLink';

const ID = 'd9de5605-0272-4e06-962f-ef0bc2c13ef8';

test.each([
  [`clearway://plans/${ID}`, { type: 'plan', planId: ID }],
  [`clearway://plans/${ID}/messages`, { type: 'messages', planId: ID }],
  [`clearway://plans/${ID}/clearance`, { type: 'clearance', planId: ID }],
  [`clearway://plans/${ID}/unknown`, { type: 'plan', planId: ID }],
  [`Clearway:///Plans/${ID.toUpperCase()}/?source=mail#top`, { type: 'plan', planId: ID }],
  [`clearway://zones/${ID}`, { type: 'zone', zoneId: ID }],
  ['clearway://notifications', { type: 'notifications' }],
  ['clearway://check?lat=49.61&lon=6.13', { type: 'check', position: [6.13, 49.61] }],
  ['clearway://check?lon=-6%2C5&lat=-49', { type: 'check', position: [-6.5, -49] }],
])('parses %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test.each([
  'clearway://plans',
  'clearway://plans/../account',
  `clearway://plans/${ID}%2Fcancel`,
  `clearway://zones/${ID.slice(0, -1)}`,
  'clearway://check',
  'clearway://check?lat=49.61',
  'clearway://check?lat=&lon=',
  'clearway://check?lat=91&lon=6',
  'clearway://check?lat=49&lon=181',
  'clearway://check?lat=NaN&lon=Infinity',
  'clearway://check?lat=%&lon=%E0%A4',
])('reports %s as malformed', (url) => {
  expect(parseDeepLink(url)).toEqual({ type: 'malformed' });
});

test.each([
  '',
  'clearway://',
  'clearway://expo-development-client/?url=metro',
  `https://example.org/plans/${ID}`,
])('finds no target in "%s"', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});

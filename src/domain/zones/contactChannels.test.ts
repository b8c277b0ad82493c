import { getContactChannels } from './contactChannels';

const NO_CHANNELS = { phone: null, email: null, url: null };

test.each([
  ['+352 00 00 00', 'tel:+352000000'],
  ['+41 (0)58 000 00 00', 'tel:+41580000000'],
  ['Tel. 01.00.00.00.00', 'tel:0100000000'],
  ['+352 11 11 11 / +352 22 22 22', 'tel:+352111111'],
  ['see website', null],
])('the phone number "%s" opens %s', (phone, expectedUrl) => {
  expect(getContactChannels({ ...NO_CHANNELS, phone })).toEqual([
    { type: 'phone', text: phone, url: expectedUrl },
  ]);
});

test('an email address cannot add header fields to the link', () => {
  const channels = getContactChannels({
    ...NO_CHANNELS,
    email: 'desk@example.org?bcc=other@example.org',
  });

  expect(channels).toMatchObject([{ url: 'mailto:desk@example.org' }]);
});

test('a website is shown by its host', () => {
  const channels = getContactChannels({
    ...NO_CHANNELS,
    url: 'https://example.org/permits/drones',
  });

  expect(channels).toMatchObject([{ text: 'example.org' }]);
});

jest.mock('tsx/cjs', () => ({}));
jest.mock('expo/config-plugins', () => ({ withAppDelegate: (config: object) => config }));

function loadAppConfig(NODE_ENV: 'development' | 'production', EXPO_PUBLIC_API_URL?: string) {
  jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV, EXPO_PUBLIC_API_URL });
  jest.resetModules();
  return jest.requireActual('../../../app.config').default;
}

// Babel reads NODE_ENV too, so it must transform the modules before a test replaces that.
beforeAll(() => void jest.requireActual('../../../app.config'));

afterEach(() => jest.restoreAllMocks());

test.each([
  undefined,
  '',
  'clearway.example.org',
  'http://clearway.example.org',
  'https://',
  'https://clearway.example.org ',
  'https://clearway.example.org/?tenant=1',
])('a release build refuses the API URL %p', (apiUrl) => {
  expect(() => loadAppConfig('production', apiUrl)).toThrow(`EXPO_PUBLIC_API_URL=${apiUrl} is not`);
});

test.each(['https://clearway.example.org', 'https://example.org:8443/clearway/'])(
  'a release build accepts the API URL %p',
  (apiUrl) => {
    expect(loadAppConfig('production', apiUrl).name).toBe('Clearway');
  },
);

test('a development build needs no API URL', () => {
  expect(loadAppConfig('development').name).toBe('Clearway');
});

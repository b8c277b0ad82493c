import type * as ReactNative from 'react-native';

jest.mock('./DeviceDocumentViewer', () => ({}));
jest.mock('./map/DeviceMapView', () => ({}));
jest.mock('./filePicker', () => ({ createFilePicker: jest.fn() }));
jest.mock('./network', () => ({ createNetworkGateway: jest.fn() }));
jest.mock('./push', () => ({ createPushGateway: jest.fn() }));
jest.mock('./sharing', () => ({ createSharingGateway: jest.fn() }));
jest.mock('./system', () => ({ createSystemGateway: jest.fn() }));

beforeEach(() => {
  jest.resetModules();
});

test.each([
  { platform: 'android', expectedName: 'AndroidDateTimePicker' },
  { platform: 'ios', expectedName: 'IosDateTimePicker' },
] as const)('selects $expectedName on $platform', ({ platform, expectedName }) => {
  const { Platform } = jest.requireActual<typeof ReactNative>('react-native');
  jest.replaceProperty(Platform, 'OS', platform);

  const { deviceAdapters } = jest.requireActual('./deviceAdapters');

  expect(deviceAdapters.DateTimePicker.name).toBe(expectedName);
});

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { DeviceDocumentViewer } from './DeviceDocumentViewer';

const mockPostMessage = jest.fn();
const mockReadText = jest.fn();

jest.mock('../documentViewer/viewerAsset', () => ({ VIEWER_ASSET_ID: 1 }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///viewer' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ text: mockReadText })) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const file = { contentType: 'application/pdf', base64: 'JVBERi0=', name: 'policy.pdf' };
const onStatusChange = jest.fn();

function renderViewer() {
  render(<DeviceDocumentViewer file={file} onStatusChange={onStatusChange} />, {
    createNodeMock: () => ({ postMessage: mockPostMessage }),
  });
}

async function renderWebView() {
  mockReadText.mockResolvedValue('<!doctype html>');
  renderViewer();
  await waitFor(() => expect(screen.root).toHaveProp('source', { html: '<!doctype html>' }));
  return screen.root;
}

beforeEach(() => jest.clearAllMocks());

test('posts the file to the page once it has loaded', async () => {
  fireEvent(await renderWebView(), 'load');

  expect(mockPostMessage.mock.calls).toEqual([[JSON.stringify(file)]]);
});

test("reports the page's status", async () => {
  fireEvent(await renderWebView(), 'message', { nativeEvent: { data: 'rendered' } });

  expect(onStatusChange).toHaveBeenCalledWith('rendered');
});

test.each([
  { url: 'about:blank', isAllowed: true },
  { url: 'https://example.org', isAllowed: false },
])('navigation to $url has isAllowed=$isAllowed', async ({ url, isAllowed }) => {
  const webView = await renderWebView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports a failure on %s',
  async (eventName) => {
    fireEvent(await renderWebView(), eventName);

    expect(onStatusChange).toHaveBeenCalledWith('failed');
  },
);

test('reports a failure when the page cannot be read', async () => {
  mockReadText.mockRejectedValue(new Error('Read failed'));

  renderViewer();

  await waitFor(() => expect(onStatusChange).toHaveBeenCalledWith('failed'));
});

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { COLORS } from '../../constants/theme';
import type { DocumentViewerProps, ViewerStatus } from '../documents';
import { VIEWER_ASSET_ID } from '../documentViewer/viewerAsset';

/** The page is passed as text, so that the WebView needs no access to the file system. */
async function readViewerHtml(): Promise<string> {
  const { localUri, name } = await Asset.fromModule(VIEWER_ASSET_ID).downloadAsync();
  if (localUri === null) throw new Error(`Asset has no localUri: name=${name}`);
  return new File(localUri).text();
}

export function DeviceDocumentViewer({
  file,
  onStatusChange,
}: DocumentViewerProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);
  const reportFailure = (): void => onStatusChange('failed');
  const handleReadError = useEffectEvent(reportFailure);

  useEffect(() => {
    readViewerHtml().then(setHtml, () => handleReadError());
  }, []);

  if (html === null) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      style={{ backgroundColor: COLORS.backgroundDeep }}
      incognito
      allowsLinkPreview={false}
      // A URL outside the whitelist would open in the browser without reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onLoad={() => webViewRef.current?.postMessage(JSON.stringify(file))}
      onMessage={({ nativeEvent }) => onStatusChange(nativeEvent.data as ViewerStatus)}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
    />
  );
}

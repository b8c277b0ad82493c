import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';

import type { DocumentViewerProps, ViewerStatus } from '../../../src/platform/documents';
import { VIEWER_ASSET_ID } from '../../../src/platform/documentViewer/viewerAsset';

/** Runs the page that a phone runs in its WebView. */
export function PreviewDocumentViewer({ file, onStatusChange }: DocumentViewerProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<ViewerStatus>): void {
      if (source === frameRef.current?.contentWindow) onStatusChange(data);
    }

    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onStatusChange]);

  return (
    <iframe
      ref={frameRef}
      className="document-viewer"
      title={file.name}
      sandbox="allow-scripts"
      src={Asset.fromModule(VIEWER_ASSET_ID).uri}
      onLoad={() => frameRef.current?.contentWindow?.postMessage(JSON.stringify(file), '*')}
    />
  );
}

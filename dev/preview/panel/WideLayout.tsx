import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type SyntheticEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { FONT_ASSETS } from '../../../src/constants/fonts';
import type { PreviewApi } from '../previewApi';
import { DevicePanel } from './DevicePanel';

const SCREEN_WIDTH_PX = 390;
const SCREEN_HEIGHT_PX = 844;
const FRAME_MARGIN_PX = 28;

// The panel's requests go to the loopback interface, which also works on an offline computer.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** Shows the app in an iframe, so that its window dimensions and modals are those of a phone. */
export function WideLayout({ apiBaseUrl }: { apiBaseUrl: string }) {
  useFonts(FONT_ASSETS);
  const { height: windowHeightPx } = useWindowDimensions();
  const [preview, setPreview] = useState<PreviewApi>();
  const scale = Math.min(1, windowHeightPx / (SCREEN_HEIGHT_PX + 2 * FRAME_MARGIN_PX));

  function connectToPhone(event: SyntheticEvent<HTMLIFrameElement>): void {
    window.clearwayPreview = event.currentTarget.contentWindow!.clearwayPreview;
    setPreview(window.clearwayPreview);
  }

  return (
    <main className="wide-layout">
      <div style={{ width: SCREEN_WIDTH_PX * scale, height: SCREEN_HEIGHT_PX * scale }}>
        <iframe
          className="phone-frame"
          title="Clearway"
          src={window.location.href}
          width={SCREEN_WIDTH_PX}
          height={SCREEN_HEIGHT_PX}
          style={{ scale }}
          onLoad={connectToPhone}
        />
      </div>
      <aside className="device-panel" aria-label="Simulated device">
        <h1>Clearway</h1>
        <p>A browser preview on a simulated phone. The map’s roads and fields are illustrative.</p>
        <QueryClientProvider client={queryClient}>
          {preview !== undefined && <DevicePanel preview={preview} apiBaseUrl={apiBaseUrl} />}
        </QueryClientProvider>
      </aside>
    </main>
  );
}

import './systemBars.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../../src/constants/theme';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';

const CLOCK_INTERVAL_MS = 1_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The status bar and the home indicator. Rendered into <body> to stay above the app's modals. */
export function SystemBars({ device }: { device: SimulatedDevice }) {
  const insets = useSafeAreaInsets();
  const { isOnline } = useSyncExternalStore(device.subscribe, device.getState);
  const time = useSyncExternalStore(subscribeToClock, () => format(Date.now(), 'HH:mm'));
  const hasHomeIndicator = insets.bottom > 0;
  const iconSizePx = hasHomeIndicator ? 17 : 13;

  return createPortal(
    <div className="system-bars" data-compact={!hasHomeIndicator} aria-hidden>
      <div className="status-bar" style={{ height: insets.top }} data-time={time}>
        <Ionicons name={isOnline ? 'cellular' : 'airplane'} size={iconSizePx} color={COLORS.text} />
        {isOnline && <Ionicons name="wifi" size={iconSizePx} color={COLORS.text} />}
        <Ionicons name="battery-full" size={iconSizePx * 1.4} color={COLORS.text} />
      </div>
      {hasHomeIndicator && <div className="home-indicator" />}
    </div>,
    document.body,
  );
}

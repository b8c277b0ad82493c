import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import type { CountdownState } from '../../domain/clearance/clearanceState';
import { useFormatters } from '../../i18n/useFormatters';
import { useAdapters } from '../../platform/AdaptersContext';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { CountdownRing } from './CountdownRing';

const TONES: Record<CountdownState['phase'], Tone> = {
  pending: 'accent',
  notYetValid: 'approvalRequired',
  granted: 'allowed',
};

interface ClearanceCountdownProps {
  state: CountdownState;
  nowMs: number;
}

/** Keeps the screen awake while it is mounted. */
export function ClearanceCountdown({ state, nowMs }: ClearanceCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, formatInstant, formatTime } = useFormatters();
  const { haptics, system } = useAdapters();
  const { phase, startMs, endMs } = state;
  const times = { start: formatTime(startMs), end: formatInstant(endMs, startMs) };

  useEffect(() => system.keepScreenAwake(), [system]);

  useEffect(() => {
    if (phase === 'granted') haptics.playFeedback('success');
  }, [haptics, phase]);

  return (
    <View className="items-center gap-4">
      <View aria-live="polite" className="items-center">
        <View className="flex-row items-center gap-2.5">
          {phase === 'pending' && <ActivityIndicator aria-hidden color={COLORS.accent} />}
          <Text
            role="heading"
            variant="screenTitle"
            color={TONES[phase]}
            className="shrink text-center"
          >
            {t(`clearance.phases.${phase}.title`, times)}
          </Text>
        </View>
        <Text color="textSecondary" className="text-center">
          {t(`clearance.phases.${phase}.message`, times)}
        </Text>
      </View>
      <CountdownRing
        tone={TONES[phase]}
        remainingFraction={Math.min(1, (endMs - nowMs) / (endMs - startMs))}
      >
        {/* A phone clips the glow at the text's padding edge. */}
        <Text
          role="timer"
          variant="segmentCountdown"
          hasGlow={phase === 'granted'}
          className="-my-1 px-3 py-1"
          maxFontSizeMultiplier={1}
        >
          {formatCountdown(endMs - nowMs)}
        </Text>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t(`clearance.phases.${phase}.countdown`)}
        </Text>
      </CountdownRing>
    </View>
  );
}

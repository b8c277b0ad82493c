import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerNowMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

const URGENT_THRESHOLD_MS = 5 * millisecondsInMinute;

export function ClearanceTimeLeft({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const remainingMs = Math.max(0, Date.parse(expiresAt) - useServerNowMs());
  const time = formatCountdown(remainingMs);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('approver.clearance.timeLeft', { time })}
      className="items-end"
    >
      <Text
        variant="segment"
        color={remainingMs < URGENT_THRESHOLD_MS ? 'prohibited' : 'approvalRequired'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {time}
      </Text>
      <Text variant="label" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t(remainingMs > 0 ? 'approver.clearance.left' : 'approver.clearance.expired')}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerNowMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

export function LandingOrderAge({ issuedAt }: { issuedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const time = formatCountdown(Math.max(0, useServerNowMs() - Date.parse(issuedAt)));

  return (
    <Text
      role="timer"
      aria-label={t('live.orderAge', { time })}
      variant="segment"
      color="background"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {time}
    </Text>
  );
}

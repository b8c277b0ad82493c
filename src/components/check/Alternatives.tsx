import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Outlook, SEARCH_DURATION_MS } from '../../domain/airspace/outlook';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { setMaxHeight, setStartTime } from '../../store/flightStore';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

interface AlternativesProps {
  outlook: Outlook;
  isAllowed: boolean;
}

/** Chips that make the flight Allowed. Without any, a line about the days ahead. */
export function Alternatives({ outlook, isAllowed }: AlternativesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatHeight, formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const { allowedHeightM, allowedStartMs, restrictedFromMs } = outlook;

  function formatSummary(): string {
    const duration = formatDuration(SEARCH_DURATION_MS);
    if (!isAllowed) return t('check.alternatives.none', { duration });
    if (restrictedFromMs === null) return t('check.alternatives.unrestricted', { duration });
    return t('check.alternatives.restrictedFrom', { time: formatInstant(restrictedFromMs, nowMs) });
  }

  if (allowedHeightM === null && allowedStartMs === null) {
    return (
      <View className="flex-row items-center gap-2 px-5">
        <Icon name="calendar-outline" color="textTertiary" sizePx={16} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={2}
          className="flex-1"
        >
          {formatSummary()}
        </Text>
      </View>
    );
  }
  return (
    <ChipRow>
      {allowedHeightM !== null && (
        <Chip
          tone="allowed"
          icon="arrow-down"
          label={t('check.alternatives.height', { height: formatHeight(allowedHeightM) })}
          onPress={() => setMaxHeight(allowedHeightM)}
        />
      )}
      {allowedStartMs !== null && (
        <Chip
          tone="allowed"
          icon="time-outline"
          label={t('check.alternatives.start', { time: formatInstant(allowedStartMs, nowMs) })}
          accessibilityLabel={t('check.alternatives.startLabel', {
            time: formatInstant(allowedStartMs, nowMs),
          })}
          onPress={() => setStartTime(allowedStartMs)}
        />
      )}
    </ChipRow>
  );
}

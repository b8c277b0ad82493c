import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshness } from '../../hooks/airspaceQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { FLOATING_CLASSES } from '../ui/tones';

/** The "data as of" time. FreshnessBanner states it instead while there is a problem. */
export function FreshnessIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { connection, defect, dataAsOfMs } = useFreshness();
  const nowMs = useCurrentMinuteMs();
  const isLive = connection === 'live';

  if (dataAsOfMs === null || defect !== null || !(isLive || connection === 'updating')) return null;
  return (
    <View
      className={clsx(
        'ml-auto min-h-8 flex-row items-center gap-1.5 rounded-full px-3 narrow:px-2',
        FLOATING_CLASSES,
      )}
    >
      <View
        className={clsx('h-[7px] w-[7px] rounded-full', isLive ? 'bg-allowed' : 'bg-textTertiary')}
      />
      <Text variant="data" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('map.freshness.asOf', { time: formatInstant(dataAsOfMs, nowMs) })}
      </Text>
    </View>
  );
}

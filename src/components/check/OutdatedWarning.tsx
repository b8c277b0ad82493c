import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreshness } from '../../hooks/airspaceQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Qualifies a verdict whenever the zones behind it are not live or not complete. */
export function OutdatedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { mayBeOutdated, dataAsOfMs, defect } = useFreshness();
  const nowMs = useCurrentMinuteMs();

  if (!mayBeOutdated || dataAsOfMs === null) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="warning" color="approvalRequired" sizePx={16} />
      <Text variant="caption" color="approvalRequired" className="flex-1">
        {defect === 'expiredZones' || defect === 'unreadableZones'
          ? t(`check.feedDefects.${defect}`)
          : t('check.outdated', { time: formatInstant(dataAsOfMs, nowMs) })}
      </Text>
    </View>
  );
}

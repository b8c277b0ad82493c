import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckResult, Flight } from '../../domain/airspace/check';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../ui/Badge';
import { FIRST_CARD_CLASSES } from '../ui/Sheet';
import { StatusCard } from '../ui/StatusCard';
import { RequirementBadges } from '../zones/RequirementBadges';
import { OutdatedWarning } from './OutdatedWarning';
import { VERDICT_STYLES } from './verdictStyles';

interface VerdictCardProps {
  flight: Flight;
  result: CheckResult;
}

export function VerdictCard({ flight, result }: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatTimeRange } = useFormatters();
  const { maxHeightM, startMs, endMs } = flight;
  const nowMs = useCurrentMinuteMs();
  const { verdict, unavailableReason, atsCoordination, needsClearance } = result;

  if (verdict === null) {
    return (
      <StatusCard
        {...VERDICT_STYLES.unavailable}
        className={FIRST_CARD_CLASSES}
        title={t('check.verdicts.unavailable')}
        message={t(`check.unavailableReasons.${unavailableReason ?? 'noZoneData'}`)}
      />
    );
  }
  return (
    <StatusCard
      {...VERDICT_STYLES[verdict]}
      className={FIRST_CARD_CLASSES}
      title={t(`check.verdicts.${verdict}`)}
      message={t(`check.advice.${verdict}`, {
        height: formatHeight(maxHeightM),
        time: formatTimeRange(startMs, endMs, nowMs),
      })}
    >
      <OutdatedWarning />
      {/* Never empty: a change of height would move the sliders under the user's finger. */}
      <View className="flex-row flex-wrap gap-1.5">
        {verdict === 'prohibited' && !atsCoordination && (
          <Badge tone="prohibited" label={t('check.noFlyZone')} />
        )}
        {verdict !== 'prohibited' && !atsCoordination && (
          <Badge label={t('check.noAtsCoordination')} />
        )}
        <RequirementBadges atsCoordination={atsCoordination} needsClearance={needsClearance} />
      </View>
    </StatusCard>
  );
}

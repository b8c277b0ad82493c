import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PositionCheck } from '../../domain/flight/positionCheck';
import { DEFAULT_TIME_SELECTION } from '../../domain/flight/timeWindow';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { setTimeSelection } from '../../store/flightStore';
import { openQuickCheck } from '../../store/mapSheetStore';
import { OutdatedWarning } from '../check/OutdatedWarning';
import { VERDICT_STYLES } from '../check/verdictStyles';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { PositionCardFrame } from './PositionCardFrame';

export function PositionVerdictCard({
  positionCheck,
}: {
  positionCheck: PositionCheck;
}): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { formatDistance, formatHeight } = useFormatters();
  const { center, radiusM, maxHeightM, result, nearestZoneDistanceM } = positionCheck;
  // The card answers for now, which it must say while the map shows a later time.
  const isLaterTimeSelected = useTimeWindow().startMs > useCurrentMinuteMs();
  const status = result.verdict ?? 'unavailable';

  function getMessage(): string {
    if (result.unavailableReason) return t(`check.unavailableReasons.${result.unavailableReason}`);
    const height = formatHeight(maxHeightM);
    const strictestZone = result.matches[0]?.zone;
    if (strictestZone) {
      const name = formatZoneName(strictestZone);
      return status === 'allowed' ? t('map.position.withNotice', { height, name }) : name;
    }
    if (nearestZoneDistanceM === null) return t('map.position.noZoneNearby', { height });
    return t('map.position.nearestZone', {
      height,
      distance: formatDistance(nearestZoneDistanceM),
    });
  }

  function openFullCheck(): void {
    setTimeSelection(DEFAULT_TIME_SELECTION);
    openQuickCheck(center, { radiusM });
  }

  return (
    <PositionCardFrame
      {...VERDICT_STYLES[status]}
      title={
        isLaterTimeSelected && result.verdict
          ? t(`map.position.currentVerdicts.${result.verdict}`)
          : t(`map.position.verdicts.${status}`)
      }
      message={getMessage()}
      action={{ icon: 'chevron-up', onPress: openFullCheck }}
    >
      <OutdatedWarning />
    </PositionCardFrame>
  );
}

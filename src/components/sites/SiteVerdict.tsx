import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckResult } from '../../domain/airspace/check';
import { OutdatedWarning } from '../check/OutdatedWarning';
import { VERDICT_STYLES } from '../check/verdictStyles';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { RequirementBadges } from '../zones/RequirementBadges';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';

export function SiteVerdict({ result }: { result: CheckResult }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { unavailableReason, atsCoordination, needsClearance, matches } = result;
  const verdict = result.verdict ?? 'unavailable';
  const [strictestMatch] = matches;
  const cause = unavailableReason
    ? t(`check.unavailableReasons.${unavailableReason}`)
    : strictestMatch && formatZoneName(strictestMatch.zone);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge {...VERDICT_STYLES[verdict]} label={t(`check.verdicts.${verdict}`)} />
        <RequirementBadges
          isCompact
          atsCoordination={atsCoordination}
          needsClearance={needsClearance}
        />
      </View>
      {cause ? (
        <Text variant="caption" color="textSecondary">
          {cause}
        </Text>
      ) : null}
      {verdict !== 'unavailable' && <OutdatedWarning />}
    </View>
  );
}

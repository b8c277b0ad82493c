import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CheckResult, Flight } from '../../domain/airspace/check';
import { OutdatedWarning } from '../check/OutdatedWarning';
import { VERDICT_STYLES } from '../check/verdictStyles';
import { AreaMap } from '../plans/AreaMap';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RequirementBadges } from '../zones/RequirementBadges';
import { AreaSize } from './AreaSize';

const MAP_HEIGHT_PX = 96;

interface AreaCardProps {
  flight: Flight;
  result: CheckResult;
  onPress: () => void;
}

export function AreaCard({ flight, result, onPress }: AreaCardProps): ReactElement {
  const { t } = useTranslation();
  const { atsCoordination, needsClearance } = result;
  const verdict = result.verdict ?? 'unavailable';
  const { icon, tone } = VERDICT_STYLES[verdict];

  return (
    <Pressable
      role="button"
      accessibilityHint={t('planForm.area.edit')}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Card pointerEvents="none">
        <View aria-hidden>
          <AreaMap {...flight} heightPx={MAP_HEIGHT_PX} />
        </View>
        <View aria-live="polite" className="gap-2 px-3.5 py-2.5">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} color={tone} sizePx={18} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="bodyStrong" color={tone}>
                {t(`check.verdicts.${verdict}`)}
              </Text>
              <AreaSize area={flight.area} />
            </View>
            <Icon name="chevron-forward" color="textTertiary" sizePx={18} />
          </View>
          <OutdatedWarning />
          {(atsCoordination || needsClearance) && (
            <View className="flex-row flex-wrap gap-1.5">
              <RequirementBadges
                atsCoordination={atsCoordination}
                needsClearance={needsClearance}
              />
            </View>
          )}
        </View>
      </Card>
    </Pressable>
  );
}

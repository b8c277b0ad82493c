import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { findExceededMassLimitG, getSubcategory } from '../../domain/drones/subcategory';
import { formatTotalTime } from '../../domain/flight-log/flightTime';
import { useFlightSummaryQuery } from '../../hooks/flightLogQueries';
import type { Drone } from '../../types/api';
import { Badge } from '../ui/Badge';
import { DataStrip } from '../ui/DataStrip';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { DroneDrawing } from './DroneDrawing';
import { useMassFormatter } from './useMassFormatter';

/** A longer name would take more than two lines in the title font. */
const MAX_TITLE_LENGTH = 28;

interface DroneCardProps {
  drone: Drone;
  onPress?: () => void;
}

export function DroneCard({ drone, onPress }: DroneCardProps): ReactElement {
  const { t } = useTranslation();
  const summary = useFlightSummaryQuery().data;
  const formatMass = useMassFormatter();
  const { classMark } = drone;

  const card = (
    <TintedCard tone="accent">
      <View className="flex-row items-center gap-3.5 p-3.5">
        <DroneDrawing />
        <View className="flex-1 gap-0.5">
          <Text variant={drone.name.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'cardTitle'}>
            {drone.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {drone.manufacturer} {drone.model}
          </Text>
          <Text variant="data" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('drones.card.serial', { serial: drone.serial })}
          </Text>
          {findExceededMassLimitG(drone) !== null && (
            <View className="mt-1 flex-row">
              <Badge
                tone="approvalRequired"
                icon="warning"
                label={t('drones.massConflict.title', { classMark })}
              />
            </View>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" color="textTertiary" sizePx={18} />}
      </View>
      <DataStrip
        cells={[
          {
            label: t('drones.card.classMark'),
            value: classMark === 'none' ? t('drones.card.noClassMark') : classMark,
          },
          { label: t('drones.card.mass'), value: formatMass(drone.massG) },
          {
            label: t('drones.card.category'),
            value: t(`drones.subcategories.${getSubcategory(drone)}.short`),
          },
          {
            label: t('flightLog.hours'),
            value: formatTotalTime(summary, ({ byDrone }) =>
              byDrone.find(({ droneId }) => droneId === drone.id),
            ),
          },
        ]}
      />
    </TintedCard>
  );

  if (!onPress) return card;
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      {card}
    </Pressable>
  );
}

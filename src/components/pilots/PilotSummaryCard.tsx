import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pilot } from '../../types/api';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { getPilotName } from './pilotName';
import { PilotStatusBadge } from './PilotStatusBadge';

export function PilotSummaryCard({ pilot }: { pilot: Pilot }): ReactElement {
  const { t } = useTranslation();

  return (
    <TintedCard tone={pilot.status === 'removed' ? 'textSecondary' : 'accent'}>
      <View className="gap-1 p-3.5">
        <View className="mb-1 flex-row">
          <PilotStatusBadge status={pilot.status} />
        </View>
        <Text role="heading" variant={pilot.name ? 'cardTitle' : 'bodyStrong'}>
          {getPilotName(pilot)}
        </Text>
        {pilot.name ? (
          <Text selectable variant="data" color="textSecondary">
            {pilot.inviteEmail}
          </Text>
        ) : null}
        {pilot.phone ? (
          <Text selectable variant="data" color="textSecondary">
            {pilot.phone}
          </Text>
        ) : null}
      </View>
      {pilot.status !== 'active' && (
        <View className="border-t border-border bg-background/60 px-3.5 py-2.5">
          <Text variant="caption">{t(`pilots.statusNotes.${pilot.status}`)}</Text>
        </View>
      )}
    </TintedCard>
  );
}

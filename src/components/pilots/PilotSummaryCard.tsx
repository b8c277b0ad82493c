import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFlightTime } from '../../domain/flight-log/flightTime';
import { useFlightSummaryQuery } from '../../hooks/flightLogQueries';
import type { Pilot } from '../../types/api';
import { DataStrip } from '../ui/DataStrip';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { getPilotName } from './pilotName';
import { PilotStatusBadge } from './PilotStatusBadge';

export function PilotSummaryCard({ pilot }: { pilot: Pilot }): ReactElement {
  const { t } = useTranslation();
  const summary = useFlightSummaryQuery().data;
  const totals = summary?.byPilot.find(({ pilotId }) => pilotId === pilot.id);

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
          <Text
            selectable
            variant="data"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {pilot.inviteEmail}
          </Text>
        ) : null}
        {pilot.phone ? (
          <Text
            selectable
            variant="data"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {pilot.phone}
          </Text>
        ) : null}
      </View>
      {summary && pilot.status !== 'invited' && (
        <DataStrip
          cells={[
            { label: t('flightLog.flights'), value: String(totals?.flightCount ?? 0) },
            { label: t('flightLog.hours'), value: formatFlightTime(totals?.durationS ?? 0) },
            { label: t('flightLog.filters.incidents'), value: String(totals?.incidentCount ?? 0) },
          ]}
        />
      )}
      {pilot.status !== 'active' && (
        <View className="border-t border-border bg-background/60 px-3.5 py-2.5">
          <Text variant="caption">{t(`pilots.statusNotes.${pilot.status}`)}</Text>
        </View>
      )}
    </TintedCard>
  );
}

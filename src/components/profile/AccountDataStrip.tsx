import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTotalTime } from '../../domain/flight-log/flightTime';
import { useFlightSummaryQuery } from '../../hooks/flightLogQueries';
import type { Account } from '../../types/api';
import { DataStrip } from '../ui/DataStrip';

export function AccountDataStrip({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const summary = useFlightSummaryQuery().data;
  const { availableActions, counts } = account;
  const droneCell = { label: t('profile.counts.drones'), value: String(counts.activeDrones) };
  const pilotCell = { label: t('profile.counts.pilots'), value: String(counts.activePilots) };
  const hoursCell = {
    label: t('flightLog.hours'),
    value: formatTotalTime(summary, ({ totals }) => totals),
  };
  const hasTeam = availableActions.includes('managePilots');

  return <DataStrip cells={hasTeam ? [droneCell, pilotCell, hoursCell] : [droneCell, hoursCell]} />;
}

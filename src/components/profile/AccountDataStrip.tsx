import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '../../types/api';
import { DataStrip } from '../ui/DataStrip';

export function AccountDataStrip({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { availableActions, counts, user } = account;
  const droneCell = { label: t('profile.counts.drones'), value: String(counts.activeDrones) };
  const pilotCell = { label: t('profile.counts.pilots'), value: String(counts.activePilots) };
  const roleCell = { label: t('profile.counts.role'), value: t(`profile.roles.${user.role}`) };
  const hasTeam = availableActions.includes('managePilots');

  return <DataStrip cells={hasTeam ? [droneCell, pilotCell, roleCell] : [droneCell, roleCell]} />;
}

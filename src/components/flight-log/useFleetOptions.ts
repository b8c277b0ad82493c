import { useTranslation } from 'react-i18next';

import { useFleetQueries } from '../../hooks/planFormQueries';
import { getPilotName } from '../pilots/pilotName';
import type { SelectOption } from '../ui/SelectField';

/** Includes archived drones and removed pilots, which past flights can name. */
export function useFleetOptions(): Record<'droneOptions' | 'pilotOptions', SelectOption[]> {
  const { t } = useTranslation();
  const { dronesQuery, pilotsQuery } = useFleetQueries();

  return {
    droneOptions: (dronesQuery.data ?? []).map(({ id, name, archived, manufacturer, model }) => ({
      value: id,
      label: name,
      description: archived ? t('flightLog.form.archived') : `${manufacturer} ${model}`,
    })),
    pilotOptions: (pilotsQuery.data ?? [])
      .filter(({ status }) => status !== 'invited')
      .map((pilot) => ({
        value: pilot.id,
        label: getPilotName(pilot) || t('flightLog.detail.deletedPilot'),
        description: pilot.status === 'removed' ? t('flightLog.form.removed') : undefined,
      })),
  };
}

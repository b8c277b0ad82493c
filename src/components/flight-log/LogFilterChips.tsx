import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogFilters } from '../../hooks/flightLogQueries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from './FilterChip';
import { useFleetOptions } from './useFleetOptions';

interface LogFilterChipsProps {
  filters: LogFilters;
  onChange: (filters: LogFilters) => void;
}

export function LogFilterChips({ filters, onChange }: LogFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { droneOptions, pilotOptions } = useFleetOptions();

  return (
    <View className="-mx-5 -my-1.5">
      <ChipRow>
        {droneOptions.length > 1 && (
          <FilterChip
            title={t('flightLog.fields.drone')}
            allLabel={t('flightLog.filters.allDrones')}
            options={droneOptions}
            value={filters.droneId}
            onChange={(droneId) => onChange({ ...filters, droneId })}
          />
        )}
        {pilotOptions.length > 1 && (
          <FilterChip
            title={t('flightLog.fields.pilot')}
            allLabel={t('flightLog.filters.allPilots')}
            options={pilotOptions}
            value={filters.pilotId}
            onChange={(pilotId) => onChange({ ...filters, pilotId })}
          />
        )}
        <Chip
          label={t('flightLog.filters.incidents')}
          isHighlighted={filters.incident}
          onPress={() => onChange({ ...filters, incident: filters.incident ? undefined : true })}
        />
      </ChipRow>
    </View>
  );
}

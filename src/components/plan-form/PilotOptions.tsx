import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePilotsQuery } from '../../hooks/pilotQueries';
import { getPilotName } from '../pilots/pilotName';
import { QueryContent } from '../query/QueryContent';
import { OptionList } from '../ui/OptionList';
import { OptionRow } from '../ui/OptionRow';

interface PilotOptionsProps {
  selectedId: string | null;
  onSelect: (pilotId: string) => void;
}

export function PilotOptions({ selectedId, onSelect }: PilotOptionsProps): ReactElement {
  const { t } = useTranslation();
  const pilotsQuery = usePilotsQuery();

  return (
    <QueryContent query={pilotsQuery} hasBanner={false}>
      {(pilots) => (
        <OptionList
          options={pilots.filter(({ status }) => status !== 'removed')}
          getSearchText={getPilotName}
          renderOption={(pilot) => (
            <OptionRow
              key={pilot.id}
              label={getPilotName(pilot)}
              description={pilot.status === 'invited' ? t('planForm.pilotInvited') : undefined}
              isDisabled={pilot.status === 'invited'}
              isSelected={pilot.id === selectedId}
              onPress={() => onSelect(pilot.id)}
            />
          )}
        />
      )}
    </QueryContent>
  );
}

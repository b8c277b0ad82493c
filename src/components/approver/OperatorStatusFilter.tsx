import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatorStatus } from '../../types/api';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const STATUSES = ['submitted', 'active', 'suspended'] as const;

interface OperatorStatusFilterProps {
  /** Undefined selects every status. */
  value: OperatorStatus | undefined;
  onChange: (status: OperatorStatus | undefined) => void;
}

export function OperatorStatusFilter({ value, onChange }: OperatorStatusFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <Chip
        label={t('approver.operators.filters.all')}
        isHighlighted={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`profile.statuses.${status}`)}
          isHighlighted={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}

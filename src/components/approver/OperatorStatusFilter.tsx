import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { OperatorStatus } from '../../types/api';
import { Chip } from '../ui/Chip';

const STATUSES = ['submitted', 'active', 'suspended'] as const;

interface OperatorStatusFilterProps {
  /** Undefined selects every status. */
  value: OperatorStatus | undefined;
  onChange: (status: OperatorStatus | undefined) => void;
}

export function OperatorStatusFilter({ value, onChange }: OperatorStatusFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-2 px-5">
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
        </View>
      </ScrollView>
    </View>
  );
}

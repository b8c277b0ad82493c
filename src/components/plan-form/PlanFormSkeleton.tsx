import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

const COLUMN_COUNTS = [2, 1, 2, 1, 1];

export function PlanFormSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-9">
      <Skeleton className="h-[138px] rounded-card" />
      {COLUMN_COUNTS.map((columnCount, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2.5">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton key={columnIndex} className="h-12 flex-1 rounded-input" />
          ))}
        </View>
      ))}
    </View>
  );
}

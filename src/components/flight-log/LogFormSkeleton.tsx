import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

const FIELD_ROW_COUNT = 4;

export function LogFormSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-9 pt-5">
      {Array.from({ length: FIELD_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-12 rounded-input" />
      ))}
      <Skeleton className="h-24 rounded-input" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 justify-end gap-3 pb-4"
    >
      <Skeleton className="h-20 w-3/4 rounded-card" />
      <Skeleton className="h-14 w-3/5 self-end rounded-card" />
      <Skeleton className="h-14 w-2/3 rounded-card" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const CARD_COUNT = 3;

export function DroneListSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Skeleton className="h-3 w-28 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3.5 p-3.5">
            <Skeleton className="h-[68px] w-[68px] rounded-card narrow:h-12 narrow:w-12" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-5 w-3/5 rounded-full" />
              <Skeleton className="h-2.5 w-4/5 rounded-full" />
              <Skeleton className="h-2.5 w-1/2 rounded-full" />
            </View>
          </View>
          <View className="h-[53px] border-t border-border bg-background/60" />
        </Card>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[58px] flex-row items-center gap-3 px-3.5">
            <Skeleton className="h-[34px] w-[34px] rounded-[10px]" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-1/2 rounded-full" />
              <Skeleton className="h-2.5 w-3/4 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

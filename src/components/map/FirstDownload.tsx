import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useAirspaceSyncQuery, useFreshness } from '../../hooks/airspaceQueries';
import { useAirspaceStore } from '../../store/airspaceStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useScreenInsets } from '../ui/useScreenInsets';

const BYTES_PER_MEGABYTE = 1_000_000;

function DownloadProgress(): ReactElement {
  const { t } = useTranslation();
  const megabytes = useAirspaceStore((state) =>
    Number((state.downloadedByteCount / BYTES_PER_MEGABYTE).toFixed(1)),
  );

  return (
    <View className="grow justify-between">
      <Skeleton className="h-11 rounded-full" />
      <EmptyState icon="map-outline" {...t('map.firstDownload.loading', { returnObjects: true })}>
        <ActivityIndicator color={COLORS.accent} />
        <Text variant="data" color="textTertiary" className="text-center">
          {t('map.firstDownload.progress', { megabytes })}
        </Text>
      </EmptyState>
      <Skeleton className="h-[72px] rounded-card" />
    </View>
  );
}

/** Replaces the map until the device has zones: without them there is nothing to answer from. */
export function FirstDownload(): ReactElement {
  const { t } = useTranslation();
  const { topPx, aboveTabBarPx } = useScreenInsets();
  const { connection } = useFreshness();
  const { refetch, isFetching } = useAirspaceSyncQuery();
  const hasFailed = (connection === 'offline' || connection === 'unreachable') && !isFetching;

  return (
    <View className="flex-1" style={{ paddingTop: topPx, paddingBottom: aboveTabBarPx }}>
      <ScrollView contentContainerClassName="grow justify-center px-4">
        {hasFailed ? (
          <EmptyState
            icon="cloud-offline-outline"
            {...t(`map.firstDownload.${connection}`, { returnObjects: true })}
          >
            <Button icon="refresh" label={t('common.retry')} onPress={() => void refetch()} />
          </EmptyState>
        ) : (
          <DownloadProgress />
        )}
      </ScrollView>
    </View>
  );
}

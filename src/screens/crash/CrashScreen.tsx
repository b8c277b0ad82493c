import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBackground } from '../../components/ui/ScreenBackground';
import { Text } from '../../components/ui/Text';
import { useScreenInsets } from '../../components/ui/useScreenInsets';
import { useCacheResetMutation } from '../../hooks/useCacheReset';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useAdapters } from '../../platform/AdaptersContext';
import { closeSheets } from '../../store/mapSheetStore';

function ignoreNotification(): void {}

/** Replaces the navigator after a render error. It reads no cached data, which may be the cause. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { topPx, bottomPx } = useScreenInsets();
  const isConnected = useIsConnected();
  const cacheResetMutation = useCacheResetMutation();
  // The navigator's socket closed with it, and a landing order must still arrive.
  useLiveUpdates(ignoreNotification);

  useEffect(() => system.hideSplashScreen(), [system]);

  function restartNavigator(): void {
    // Sheets outlive the navigator, so one that threw would throw again.
    closeSheets();
    resetErrorBoundary();
  }

  return (
    <ScreenBackground>
      <ScrollView style={{ marginTop: topPx }} contentContainerClassName="grow">
        <View className="grow px-5" style={{ paddingBottom: bottomPx }}>
          <View className="grow justify-center">
            <EmptyState
              icon="construct-outline"
              title={t('crash.title')}
              message={t('crash.message')}
            >
              <Button icon="refresh" label={t('crash.restart')} onPress={restartNavigator} />
            </EmptyState>
          </View>
          <Card className="gap-1 p-4">
            <Text role="heading" variant="bodyStrong">
              {t('crash.reset.title')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(isConnected ? 'crash.reset.message' : 'crash.reset.offline')}
            </Text>
            <Button
              variant="secondary"
              icon="cloud-download-outline"
              label={t('crash.reset.action')}
              isDisabled={!isConnected}
              isLoading={cacheResetMutation.isPending}
              onPress={() => cacheResetMutation.mutate(undefined, { onSuccess: restartNavigator })}
              className="mt-2"
            />
          </Card>
        </View>
      </ScrollView>
    </ScreenBackground>
  );
}

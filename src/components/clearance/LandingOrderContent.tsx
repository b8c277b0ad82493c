import { type ReactElement, useEffect, useId } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import { useAdapters } from '../../platform/AdaptersContext';
import type { LandingOrder } from '../../types/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useScreenInsets } from '../ui/useScreenInsets';
import { AuthorityReason } from './AuthorityReason';
import { CallAuthorityButton } from './CallAuthorityButton';
import { LandingOrderZones } from './LandingOrderZones';

const HAPTIC_INTERVAL_MS = 1500;

function AlertBackground(): ReactElement {
  const gradientId = useId();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="22%" rx="130%" ry="65%">
          <Stop offset={0} stopColor={COLORS.backgroundAlertGlow} />
          <Stop offset={1} stopColor={COLORS.backgroundAlert} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function LandingSymbol(): ReactElement {
  return (
    <View className="mb-3 mt-9 self-center rounded-full bg-prohibited/10 p-4 narrow:my-0 narrow:p-1.5">
      <View className="rounded-full bg-prohibited/20 p-4 narrow:p-1.5">
        <View className="h-[132px] w-[132px] items-center justify-center rounded-full bg-prohibited narrow:h-[84px] narrow:w-[84px]">
          <Icon name="arrow-down" color="background" sizePx={68} />
        </View>
      </View>
    </View>
  );
}

interface LandingOrderContentProps {
  order: LandingOrder;
  onAcknowledge: () => void;
}

export function LandingOrderContent({
  order,
  onAcknowledge,
}: LandingOrderContentProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { topPx, bottomPx } = useScreenInsets();
  const title = t('clearance.alert.title');

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    haptics.playFeedback('error');
    const timer = setInterval(() => haptics.playFeedback('error'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics]);

  return (
    <View aria-modal className="flex-1 bg-backgroundAlert">
      <AlertBackground />
      <ScrollView style={{ marginTop: topPx }}>
        <View className="gap-2 px-5 pb-3">
          <LandingSymbol />
          <Text role="heading" variant="alertTitle" className="text-center">
            {title}
          </Text>
          <Text variant="input" className="mb-4 text-center narrow:mb-1">
            {t(`clearance.alert.causes.${order.cause}`)}
          </Text>
          {/* Corrupt airspace data must not take the order off the screen. */}
          <ErrorBoundary fallback={null}>
            <LandingOrderZones order={order} />
          </ErrorBoundary>
          {order.reason ? <AuthorityReason reason={order.reason} /> : null}
        </View>
      </ScrollView>
      <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottomPx }}>
        <Pressable
          role="button"
          onPress={onAcknowledge}
          className="min-h-[60px] items-center justify-center rounded-button bg-text px-4 py-2 active:opacity-70"
        >
          <Text variant="button" color="background" className="text-center">
            {t('clearance.alert.acknowledge')}
          </Text>
        </Pressable>
        <ErrorBoundary fallback={null}>
          <CallAuthorityButton />
        </ErrorBoundary>
      </View>
    </View>
  );
}

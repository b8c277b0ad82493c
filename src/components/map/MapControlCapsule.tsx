import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getBoundsCenter } from '../../domain/geometry/bounds';
import { useLocationPrompt } from '../../hooks/useLocation';
import { getSurroundingBounds, showBounds, useCameraStore } from '../../store/cameraStore';
import { useLocationStore } from '../../store/locationStore';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import { openQuickCheck } from '../../store/mapSheetStore';
import type { Position } from '../../types/geometry';
import { Icon, type IconName } from '../ui/Icon';
import { FLOATING_CLASSES } from '../ui/tones';

interface CapsuleButtonProps {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function CapsuleButton({
  icon,
  label,
  isHighlighted = false,
  onPress,
}: CapsuleButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-[49px] w-[46px] items-center justify-center active:bg-surfaceRaised"
    >
      <Icon name={icon} color={isHighlighted ? 'accent' : 'text'} sizePx={21} />
    </Pressable>
  );
}

function startDrawing(): void {
  const { viewport } = useCameraStore.getState();
  if (viewport) openQuickCheck(getBoundsCenter(viewport.bounds), { shape: 'polygon' });
}

interface MapControlCapsuleProps {
  capitalPosition: Position;
  onToggleLayers: () => void;
}

export function MapControlCapsule({
  capitalPosition,
  onToggleLayers,
}: MapControlCapsuleProps): ReactElement {
  const { t } = useTranslation();
  const { permission, fix } = useLocationStore();
  const hasHiddenLayer = useMapSettingsStore((state) =>
    Object.values(state.visibleLayers).includes(false),
  );
  const promptForLocation = useLocationPrompt();

  function centerOnUser(): void {
    if (permission === 'undetermined') promptForLocation();
    else showBounds(getSurroundingBounds(fix?.position ?? capitalPosition));
  }

  return (
    <View className={clsx('overflow-hidden rounded-full', FLOATING_CLASSES)}>
      <CapsuleButton
        icon={hasHiddenLayer ? 'layers' : 'layers-outline'}
        label={t('map.layers.title')}
        isHighlighted={hasHiddenLayer}
        onPress={onToggleLayers}
      />
      <View className="h-px bg-text/10" />
      <CapsuleButton icon="pencil" label={t('map.drawArea')} onPress={startDrawing} />
      <View className="h-px bg-text/10" />
      <CapsuleButton
        icon={fix ? 'navigate' : 'navigate-outline'}
        label={
          fix || permission === 'undetermined' ? t('map.centerOnUser') : t('map.centerOnCapital')
        }
        isHighlighted={fix !== null}
        onPress={centerOnUser}
      />
    </View>
  );
}

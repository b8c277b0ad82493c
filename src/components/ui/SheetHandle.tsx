import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A longer movement drags the sheet. */
const MAX_TAP_DISTANCE_PX = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface SheetHandleProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** Replaces the library's handle, which has an English label and no screen reader action. */
export function SheetHandle({ isExpanded, onToggle }: SheetHandleProps): ReactElement {
  const { t } = useTranslation();
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE_PX).onStart(onToggle);

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={isExpanded ? t('common.collapseSheet') : t('common.expandSheet')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onToggle}
        className="h-[25px] items-center justify-center"
      >
        <View className="h-[5px] w-[38px] rounded-full bg-textTertiary/45" />
      </View>
    </GestureDetector>
  );
}

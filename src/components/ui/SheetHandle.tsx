import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export const SHEET_HANDLE_HEIGHT_PX = 25;
const TOUCH_TARGET_HEIGHT_PX = 44;

/** A longer movement drags the sheet. */
const MAX_TAP_DISTANCE_PX = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const styles = StyleSheet.create({
  // Overlaps the top of the content, where no sheet has a control.
  touchTarget: {
    height: TOUCH_TARGET_HEIGHT_PX,
    marginBottom: SHEET_HANDLE_HEIGHT_PX - TOUCH_TARGET_HEIGHT_PX,
  },
});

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
        className="w-32 items-center self-center pt-2.5"
        style={styles.touchTarget}
      >
        <View className="h-[5px] w-[38px] rounded-full bg-textTertiary/45" />
      </View>
    </GestureDetector>
  );
}

import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, RADII_PX } from '../../constants/theme';
import { IsOnSurfaceContext } from './Card';
import { SHEET_HANDLE_HEIGHT_PX, SheetHandle } from './SheetHandle';
import { useScreenInsets } from './useScreenInsets';

const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;
const COLLAPSED_CONTENT_HEIGHT_PX = 145;
const EXPANDED_WINDOW_SHARE = 0.7;
const FOOTER_HEIGHT_PX = 64;

/** Makes a first card fill the collapsed sheet, so that no part of the next row shows. */
export const FIRST_CARD_CLASSES = 'min-h-[108px]';

/** Horizontal drags are left to the sliders inside the sheet. */
const DRAG_THRESHOLD_PX: [number, number] = [-8, 8];

const styles = StyleSheet.create({
  background: {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
    borderRadius: RADII_PX.sheet,
    borderWidth: 1,
    marginHorizontal: -1,
  },
});

/** With `contentHeightPx`, the expanded sheet is no taller than its content. */
export function useSheetHeights(contentHeightPx = Infinity): {
  collapsedPx: number;
  expandedPx: number;
} {
  const { height, fontScale } = useWindowDimensions();
  const { bottomPx } = useScreenInsets();
  const footerHeightPx = FOOTER_HEIGHT_PX + bottomPx;
  const collapsedPx = COLLAPSED_CONTENT_HEIGHT_PX * Math.min(fontScale, 2) + footerHeightPx;
  // The library identifies a snap point by its position, so the two must differ.
  const fittedPx = Math.max(
    SHEET_HANDLE_HEIGHT_PX + contentHeightPx + footerHeightPx,
    collapsedPx + 1,
  );

  return {
    collapsedPx,
    expandedPx: Math.round(Math.min(fittedPx, height * EXPANDED_WINDOW_SHARE)),
  };
}

interface SheetControls {
  footer: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

// BottomSheet takes its handle and footer as component types, and remounts one whose type changes.
const SheetControlsContext = createContext<SheetControls | null>(null);

/** The library's background is announced as a slider named "Bottom Sheet". */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, styles.background]} />;
}

function SheetHeader(): ReactElement | null {
  const controls = use(SheetControlsContext);

  if (controls === null) return null;
  const { isExpanded, onExpandedChange } = controls;
  return <SheetHandle isExpanded={isExpanded} onToggle={() => onExpandedChange(!isExpanded)} />;
}

function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  const { bottomPx } = useScreenInsets();

  return (
    <BottomSheetFooter {...footerProps}>
      <View
        className="border-t border-border/60 bg-surface px-5 pt-3"
        style={{ paddingBottom: bottomPx }}
      >
        {use(SheetControlsContext)?.footer}
      </View>
    </BottomSheetFooter>
  );
}

export interface SheetProps extends SheetControls, PropsWithChildren {
  /** Fits the expanded sheet to its content. The parent holds it, because its map needs it too. */
  contentHeightPx?: number;
  onContentHeightChange?: (heightPx: number) => void;
  onClose: () => void;
}

/** A draggable, non-modal sheet with scrolling content and a fixed footer. */
export function Sheet({
  footer,
  isExpanded,
  contentHeightPx,
  onContentHeightChange,
  onExpandedChange,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { collapsedPx, expandedPx } = useSheetHeights(contentHeightPx);
  const snapPoints = useMemo(() => [collapsedPx, expandedPx], [collapsedPx, expandedPx]);

  function handleSnap(index: number): void {
    if (index >= COLLAPSED_INDEX) onExpandedChange(index === EXPANDED_INDEX);
  }

  return (
    <SheetControlsContext value={{ footer, isExpanded, onExpandedChange }}>
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLD_PX}
        failOffsetX={DRAG_THRESHOLD_PX}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHeader}
        footerComponent={SheetFooter}
        onChange={handleSnap}
        onClose={onClose}
      >
        <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
          <View
            className="gap-3 px-5 pb-3"
            onLayout={({ nativeEvent }) => onContentHeightChange?.(nativeEvent.layout.height)}
          >
            <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetControlsContext>
  );
}

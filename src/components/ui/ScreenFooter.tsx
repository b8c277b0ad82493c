import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenInsets } from './useScreenInsets';

const PADDING_PX = 12;

/** Holds a screen's primary action at the bottom, above the keyboard while that is open. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { bottomPx } = useScreenInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottomPx - PADDING_PX }}>
      <View
        onLayout={onLayout}
        className="gap-2.5 border-t border-border bg-backgroundDeep px-5"
        style={{ paddingTop: PADDING_PX, paddingBottom: bottomPx }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

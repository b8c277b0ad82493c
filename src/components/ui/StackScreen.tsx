import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenBackground } from './ScreenBackground';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

const CONTENT_GAP_PX = 16;

interface StackScreenProps extends ScreenHeaderProps, PropsWithChildren {
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  /** False when `children` scroll by themselves, as a long list or a viewer does. */
  isScrollable?: boolean;
}

/** The frame of every screen above the tabs. */
export function StackScreen({
  footer,
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const { bottomPx } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeightPx, setFooterHeightPx] = useState(0);

  return (
    <ScreenBackground>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeightPx + CONTENT_GAP_PX}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View
            className="px-5"
            style={{ gap: CONTENT_GAP_PX, paddingBottom: footer ? CONTENT_GAP_PX : bottomPx }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeightPx(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </ScreenBackground>
  );
}

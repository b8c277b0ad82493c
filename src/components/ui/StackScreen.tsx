import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, useHeaderScrollProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

const CONTENT_GAP_PX = 16;

interface ScrollingContentProps extends PropsWithChildren {
  /** Null without a footer. */
  footerHeightPx: number | null;
  onRefresh?: RefreshHandler;
}

function ScrollingContent({
  footerHeightPx,
  onRefresh,
  children,
}: ScrollingContentProps): ReactElement {
  const { bottomPx } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useHeaderScrollProps();

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={(footerHeightPx ?? 0) + CONTENT_GAP_PX}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View
        className="px-5"
        style={{
          gap: CONTENT_GAP_PX,
          paddingBottom: footerHeightPx === null ? bottomPx : CONTENT_GAP_PX,
        }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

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
  const [footerHeightPx, setFooterHeightPx] = useState(0);

  return (
    <ScreenFrame header={<ScreenHeader {...headerProps} />}>
      {isScrollable ? (
        <ScrollingContent footerHeightPx={footer ? footerHeightPx : null} onRefresh={onRefresh}>
          {children}
        </ScrollingContent>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeightPx(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </ScreenFrame>
  );
}

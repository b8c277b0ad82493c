import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { ScreenBackground } from './ScreenBackground';

const SCROLL_EVENT_THROTTLE_MS = 16;

const SetIsScrolledContext = createContext<((isScrolled: boolean) => void) | null>(null);

/** Returns the props by which a scroll view reports its offset to the enclosing ScreenFrame. */
export function useHeaderScrollProps(): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  const setIsScrolled = use(SetIsScrolledContext);

  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);

  return {
    onScroll: ({ nativeEvent }) => setIsScrolled?.(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: SCROLL_EVENT_THROTTLE_MS,
  };
}

interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
}

/** The header is transparent until content scrolls under it, and then becomes a bar. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <ScreenBackground>
      <View>
        {isScrolled && <View className="absolute inset-0 border-b border-text/15 bg-surface/80" />}
        {header}
      </View>
      <View className="flex-1">
        <SetIsScrolledContext value={setIsScrolled}>{children}</SetIsScrolledContext>
      </View>
    </ScreenBackground>
  );
}

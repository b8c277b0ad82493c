import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenBackground } from './ScreenBackground';
import { Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

interface TabScreenProps extends PropsWithChildren {
  title: string;
}

/** The frame of a tab: a large title, and content that scrolls clear of the tab bar. */
export function TabScreen({ title, children }: TabScreenProps): ReactElement {
  const { topPx, aboveTabBarPx } = useScreenInsets();

  return (
    <ScreenBackground>
      <View className="px-5 pb-3" style={{ paddingTop: topPx }}>
        <View className="min-h-11 justify-center">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        </View>
      </View>
      <ScrollView>
        <View className="gap-5 px-5" style={{ paddingBottom: aboveTabBarPx }}>
          {children}
        </View>
      </ScrollView>
    </ScreenBackground>
  );
}

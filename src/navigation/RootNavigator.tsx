import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { COLORS } from '../constants/theme';
import { SearchScreen } from '../screens/map/SearchScreen';
import type { RootStackParamList } from '../types/navigation';
import { MainTabs } from './MainTabs';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.accent },
};

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: 'none', detachPreviousScreen: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

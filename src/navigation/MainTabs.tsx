import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabIcons } from '../components/navigation/TabBar';
import { TabBarCenterButton } from '../components/navigation/TabBarCenterButton';
import { Icon } from '../components/ui/Icon';
import { Logo } from '../components/ui/Logo';
import { useIsApproverMode } from '../hooks/accountQueries';
import { useClearanceQueueQuery } from '../hooks/clearanceReviewQueries';
import { useUnacknowledgedFlightCount } from '../hooks/liveFlightQueries';
import { LiveScreen } from '../screens/approver/LiveScreen';
import { QueueScreen } from '../screens/approver/QueueScreen';
import { LogbookScreen } from '../screens/flight-log/LogbookScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlanListScreen } from '../screens/plans/PlanListScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { openQuickCheckInView, useMapSheetStore } from '../store/mapSheetStore';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, TabIcons> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Plans: { selected: 'paper-plane', unselected: 'paper-plane-outline' },
  Logbook: { selected: 'book', unselected: 'book-outline' },
  Queue: { selected: 'file-tray-full', unselected: 'file-tray-full-outline' },
  Live: { selected: 'radio', unselected: 'radio-outline' },
  Profile: { selected: 'person', unselected: 'person-outline' },
};

function MainTabBar(tabBarProps: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, navigation } = tabBarProps;
  const isApproverMode = useIsApproverMode();
  const isSheetOpen = useMapSheetStore(({ sheets }) => sheets.length > 0);
  const requestCount = useClearanceQueueQuery(isApproverMode).data?.length ?? 0;
  const unacknowledgedCount = useUnacknowledgedFlightCount(isApproverMode);

  function startQuickCheck(): void {
    navigation.navigate('Map');
    openQuickCheckInView();
  }

  if (isSheetOpen && state.routes[state.index]?.name === 'Map') return null;
  return (
    <TabBar
      {...tabBarProps}
      iconsByRouteName={TAB_ICONS}
      badgesByRouteName={{
        Queue: {
          count: requestCount,
          tone: 'approvalRequired',
          description: t('approver.queue.requestCount', { count: requestCount }),
        },
        Live: {
          count: unacknowledgedCount,
          tone: 'prohibited',
          description: t('live.unacknowledgedCount', { count: unacknowledgedCount }),
        },
      }}
      centerButton={
        isApproverMode ? (
          <TabBarCenterButton
            accessibilityLabel={t('temporaryZones.new')}
            onPress={() => navigation.navigate('TemporaryZoneForm')}
          >
            <Icon name="add" color="background" sizePx={30} />
          </TabBarCenterButton>
        ) : (
          <TabBarCenterButton accessibilityLabel={t('check.title')} onPress={startQuickCheck}>
            <Logo color="background" sizePx={28} />
          </TabBarCenterButton>
        )
      }
    />
  );
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const isApproverMode = useIsApproverMode();

  return (
    <Tab.Navigator
      // A detached native map loses its camera and ignores camera commands.
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <MainTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map.label') }} />
      {isApproverMode ? (
        <>
          <Tab.Screen
            name="Queue"
            component={QueueScreen}
            options={{ title: t('tabs.queue.label') }}
          />
          <Tab.Screen
            name="Live"
            component={LiveScreen}
            options={{ title: t('tabs.live.label') }}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="Plans"
            component={PlanListScreen}
            options={{ title: t('tabs.plans.label') }}
          />
          <Tab.Screen
            name="Logbook"
            component={LogbookScreen}
            options={{ title: t('tabs.logbook.label') }}
          />
        </>
      )}
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('tabs.profile.label') }}
      />
    </Tab.Navigator>
  );
}

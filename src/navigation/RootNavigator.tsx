import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '../constants/theme';
import { ClearanceReviewScreen } from '../screens/approver/ClearanceReviewScreen';
import { FeedListScreen } from '../screens/approver/FeedListScreen';
import { OperatorListScreen } from '../screens/approver/OperatorListScreen';
import { OperatorReviewScreen } from '../screens/approver/OperatorReviewScreen';
import { PlanReviewScreen } from '../screens/approver/PlanReviewScreen';
import { TemporaryZoneFormScreen } from '../screens/approver/TemporaryZoneFormScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ClearanceScreen } from '../screens/clearance/ClearanceScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { DroneFormScreen } from '../screens/drones/DroneFormScreen';
import { DroneListScreen } from '../screens/drones/DroneListScreen';
import { FlightLogFormScreen } from '../screens/flight-log/FlightLogFormScreen';
import { FlightLogScreen } from '../screens/flight-log/FlightLogScreen';
import { SearchScreen } from '../screens/map/SearchScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PilotFormScreen } from '../screens/pilots/PilotFormScreen';
import { PilotInviteScreen } from '../screens/pilots/PilotInviteScreen';
import { PilotListScreen } from '../screens/pilots/PilotListScreen';
import { PilotScreen } from '../screens/pilots/PilotScreen';
import { FlightPassScreen } from '../screens/plans/FlightPassScreen';
import { PlanFormScreen } from '../screens/plans/PlanFormScreen';
import { PlanScreen } from '../screens/plans/PlanScreen';
import { AccountDeletionScreen } from '../screens/profile/AccountDeletionScreen';
import { RegistrationScreen } from '../screens/profile/RegistrationScreen';
import { SettingsScreen } from '../screens/profile/SettingsScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { SavedSiteListScreen } from '../screens/sites/SavedSiteListScreen';
import { useSessionStore } from '../store/sessionStore';
import type { RootStackParamList } from '../types/navigation';
import { DeepLinkListener } from './DeepLinkListener';
import { MainTabs } from './MainTabs';
import { NotificationListener } from './NotificationListener';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.accent },
};

/** Gives each plan its own screen, so that a notification never moves typed text to another plan. */
function getPlanRouteId({ params }: { params: { planId: string } }): string {
  return params.planId;
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { signInRequestCount, signOutCount } = useSessionStore();
  const [isReady, setIsReady] = useState(false);

  // Sign-in opens on top of the current screen, which keeps its form.
  useEffect(() => {
    if (useSessionStore.getState().isExpired) navigationRef.navigate('SignIn');
  }, [navigationRef, signInRequestCount]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        onReady();
      }}
    >
      <Stack.Navigator
        // Google Maps drops the camera command of a screen that returns to a detached map.
        detachInactiveScreens={Platform.OS !== 'android'}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: 'none', detachPreviousScreen: false }}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Group navigationKey={`user-${signOutCount}`}>
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="Registration" component={RegistrationScreen} />
          <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
          <Stack.Screen
            name="Document"
            component={DocumentScreen}
            getId={({ params }) => params.documentId}
          />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
          <Stack.Screen name="DroneList" component={DroneListScreen} />
          <Stack.Screen name="DroneForm" component={DroneFormScreen} />
          <Stack.Screen name="SavedSiteList" component={SavedSiteListScreen} />
          <Stack.Screen name="PilotList" component={PilotListScreen} />
          <Stack.Screen name="PilotInvite" component={PilotInviteScreen} />
          <Stack.Screen
            name="Pilot"
            component={PilotScreen}
            getId={({ params }) => params.pilotId}
          />
          <Stack.Screen name="PilotForm" component={PilotFormScreen} />
          <Stack.Screen name="PlanForm" component={PlanFormScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} getId={getPlanRouteId} />
          <Stack.Screen name="FlightPass" component={FlightPassScreen} getId={getPlanRouteId} />
          <Stack.Screen name="PlanReview" component={PlanReviewScreen} getId={getPlanRouteId} />
          <Stack.Screen name="Clearance" component={ClearanceScreen} getId={getPlanRouteId} />
          <Stack.Screen name="Messages" component={MessagesScreen} getId={getPlanRouteId} />
          <Stack.Screen name="FlightLog" component={FlightLogScreen} />
          <Stack.Screen name="FlightLogForm" component={FlightLogFormScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen
            name="ClearanceReview"
            component={ClearanceReviewScreen}
            getId={getPlanRouteId}
          />
          <Stack.Screen name="TemporaryZoneForm" component={TemporaryZoneFormScreen} />
          <Stack.Screen name="FeedList" component={FeedListScreen} />
          <Stack.Screen name="OperatorList" component={OperatorListScreen} />
          <Stack.Screen
            name="OperatorReview"
            component={OperatorReviewScreen}
            getId={({ params }) => params.operatorId}
          />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <NotificationListener container={navigationRef} />}
      {isReady && <DeepLinkListener />}
    </NavigationContainer>
  );
}

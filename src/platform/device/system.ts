import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking } from 'react-native';

import type { SystemGateway } from '../adapters';

/** Call before the first render. The splash screen then stays until `hideSplashScreen`. */
export function createSystemGateway(): SystemGateway {
  void SplashScreen.preventAutoHideAsync();

  return {
    openUrl: (url) => Linking.openURL(url),
    watchIncomingUrls(onUrl) {
      void Linking.getInitialURL().then((launchUrl) => {
        if (launchUrl) onUrl(launchUrl);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    keepScreenAwake() {
      // The screen stays awake until every tag has been released.
      const tag = randomUUID();
      const activation = activateKeepAwakeAsync(tag);
      return () => void activation.then(() => deactivateKeepAwake(tag));
    },
    hideSplashScreen: () => SplashScreen.hide(),
    createUuid: () => randomUUID(),
  };
}

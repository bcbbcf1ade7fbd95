import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { DotGothic16_400Regular } from '@expo-google-fonts/dotgothic16/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { COLORS } from './constants/colors';
import { FONT_FAMILIES } from './constants/fonts';
import { HapticsProvider } from './src/components/HapticsProvider';
import { LoadingState } from './src/components/LoadingState';
import { ToastHost } from './src/components/ToastHost';
import { AppRuntimeContext } from './src/hooks/useAppRuntime';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupErrorScreen } from './src/screens/StartupError/StartupErrorScreen';
import { createStore } from './src/store/createStore';
import type { AppServices } from './types/services';

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  [FONT_FAMILIES.display]: DotGothic16_400Regular,
  [FONT_FAMILIES.body]: BIZUDPGothic_400Regular,
  ...Ionicons.font,
};

export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(createStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startup = useStartup(services);
  // After a font error the system font is used, so that the user's records stay reachable.
  const isLoading = startup.status === 'starting' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          {isLoading && <LoadingState />}
          {!isLoading && startup.status === 'failed' && (
            <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
          )}
          {!isLoading && startup.status === 'ready' && (
            <AppRuntimeContext value={startup.runtime}>
              <StoreProvider store={store}>
                <HapticsProvider>
                  <RootNavigator />
                </HapticsProvider>
              </StoreProvider>
            </AppRuntimeContext>
          )}
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});

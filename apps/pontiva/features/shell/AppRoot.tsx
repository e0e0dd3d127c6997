import '@/lib/requests';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { FeedbackOutlet } from '@/components/ui/FeedbackOutlet';
import { palettes } from '@/constants/palette';
import { queryCache } from '@/lib/cache/client';
import { watchConnection } from '@/lib/connection';
import { useLoginState } from '@/lib/login/state';
import { installRelease } from '@/lib/release';
import { SchemeContext } from '@/lib/theme';
import { Appearance } from './Appearance';
import { AppCrash } from './DeadEnds';
import { DeviceRoot } from './DeviceRoot';

void SplashScreen.preventAutoHideAsync();

const fonts = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

function RootStack(): ReactNode {
  const scheme = use(SchemeContext);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        unstable_screenErrorBoundary={AppCrash}
        screenOptions={{
          headerShown: false,
          animation: 'none',
          contentStyle: { backgroundColor: palettes[scheme].page },
        }}
      />
    </>
  );
}

export function AppRoot(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const loginLoaded = useSyncExternalStore(
    useLoginState.persist.onFinishHydration,
    useLoginState.persist.hasHydrated,
  );
  const ready = loginLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    void installRelease();
  }, [ready]);

  useEffect(() => (loginLoaded ? watchConnection() : undefined), [loginLoaded]);

  if (!ready) return null;
  return (
    <Appearance>
      <QueryClientProvider client={queryCache}>
        <DeviceRoot>
          <RootStack />
          <FeedbackOutlet />
        </DeviceRoot>
      </QueryClientProvider>
    </Appearance>
  );
}

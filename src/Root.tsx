import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ApplicationProvider } from '@/components/application/ApplicationProvider';
import type { Application } from '@/stores/application';

import { routes } from './routes';

const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_600SemiBold, SpaceGrotesk_700Bold };

export function Root({ application }: { application: Application }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  if (!canRender) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ApplicationProvider application={application}>
        <ExpoRoot context={routes} />
      </ApplicationProvider>
    </SafeAreaProvider>
  );
}

import '@/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot, preloadGestureViews } from '@/components/gestures/GestureRoot';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { ToastHost } from '@/components/ui/Toast';
import { AlertListener } from '@/features/notifications/AlertListener';
import { PhotoRecovery } from '@/features/photos/PhotoRecovery';
import { SetbackToast } from '@/features/unsent/SetbackToast';
import { Navigator } from '@/navigation/Navigator';
import { StorageUnavailableScreen } from '@/screens/signIn/StorageUnavailableScreen';
import type { Services } from '@/services/Services';
import { EngineProvider } from '@/store/EngineProvider';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider } from '@/theme';
import { useFontsReady } from '@/theme/useFontsReady';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <EngineProvider services={services}>
            <ThemedApp />
          </EngineProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function ThemedApp(): ReactNode {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const status = useAppSelector((state) => state.session.status);
  const ready = useFontsReady() && status !== 'loading';

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    preloadGestureViews();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <StatusBar style="light" />
      <CrashBoundary>
        {status === 'unavailable' ? <StorageUnavailableScreen /> : <Navigator />}
        {status === 'signedIn' && (
          <>
            <SetbackToast />
            <PhotoRecovery />
            <AlertListener />
          </>
        )}
      </CrashBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

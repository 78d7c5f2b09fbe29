import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppTheme } from "@/components/app/AppTheme";
import { CrashBoundary } from "@/components/app/CrashBoundary";
import { Recovery } from "@/components/app/Recovery";
import { loadGlyphs } from "@/components/common/Glyph";
import { FeedbackHost } from "@/components/overlay/FeedbackHost";
import { launchApp, useLaunchStore } from "@/hooks/store/useLaunchStore";
import { AppNavigator } from "@/navigation/AppNavigator";

SplashScreen.preventAutoHideAsync();
loadGlyphs();

function AppContent() {
  const isReady = useLaunchStore((state) => state.isReady);
  const failure = useLaunchStore((state) => state.failure);
  useEffect(() => {
    if (isReady || failure) SplashScreen.hide();
  }, [isReady, failure]);
  if (failure) return <Recovery title={failure} onRetry={launchApp} />;
  return isReady ? <AppNavigator /> : null;
}

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppTheme>
        <CrashBoundary onRetry={launchApp}>
          <FeedbackHost>
            <AppContent />
          </FeedbackHost>
        </CrashBoundary>
      </AppTheme>
    </SafeAreaProvider>
  );
}

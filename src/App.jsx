import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppTheme } from "@/components/app/AppTheme";
import { CrashBoundary } from "@/components/app/CrashBoundary";
import { Recovery } from "@/components/app/Recovery";
import { loadGlyphFont } from "@/components/common/Glyph";
import { FeedbackHost } from "@/components/overlay/FeedbackHost";
import { endLaunch, launchApp, launchOnce, useLaunchStore } from "@/hooks/store/useLaunchStore";
import { AppNavigator } from "@/navigation/AppNavigator";

SplashScreen.preventAutoHideAsync();
const glyphFontLoaded = loadGlyphFont();

// On a phone, text drawn before its font has loaded stays without it. A browser redraws.
function useGlyphFont() {
  const [isLoaded, setIsLoaded] = useState(Platform.OS === "web");
  useEffect(() => {
    glyphFontLoaded.then(() => setIsLoaded(true));
  }, []);
  return isLoaded;
}

function AppContent() {
  const isReady = useLaunchStore((state) => state.isReady);
  const failure = useLaunchStore((state) => state.failure);
  const canShow = useGlyphFont() && (isReady || failure !== null);
  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);
  if (!canShow) return null;
  return failure ? <Recovery title={failure} onRetry={launchApp} /> : <AppNavigator />;
}

export function App() {
  useEffect(() => {
    launchOnce();
    return endLaunch;
  }, []);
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

import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { t } from "@/constants/strings";
import { forgetUnfinishedEdit, useLaunchStore } from "@/hooks/store/useLaunchStore";
import { usePalette } from "@/hooks/theme/usePalette";
import { coverableLayout, COVERING_OPTIONS } from "@/navigation/covering";
import { HomeTabs } from "@/navigation/HomeTabs";
import { onDemand } from "@/navigation/onDemand";
import CategoriesScreen from "@/screens/CategoriesScreen";
import DetailScreen from "@/screens/DetailScreen";
import PaywallScreen from "@/screens/PaywallScreen";

const Stack = createNativeStackNavigator();

const Editor = onDemand(() => import("@/screens/EditorScreen"));
const Backup = onDemand(() => import("@/screens/BackupScreen"));
const CategoryEditor = onDemand(() => import("@/screens/CategoryEditorScreen"));

const PRELOAD_AFTER = 1500;
const SCREEN_OPTIONS = { headerShown: false, ...COVERING_OPTIONS };
const DOCUMENT_TITLE = { formatter: () => t("appName") };

// An edit that was cut short reopens with the screens beneath it that it had.
function initialStateOf({ unfinishedEdit }) {
  if (!unfinishedEdit) return undefined;
  const beneath = unfinishedEdit.isNew
    ? [{ name: "Home" }]
    : [{ name: "Home" }, { name: "Detail" }];
  return { routes: [...beneath, { name: "Editor", params: unfinishedEdit }] };
}

const navigationThemeOf = ({ isDark, primary, background, bar, text, divider }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, primary, background, card: bar, text, border: divider },
});

export function AppNavigator() {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const [initialState] = useState(() => initialStateOf(useLaunchStore.getState()));

  useEffect(() => {
    forgetUnfinishedEdit();
    const timer = setTimeout(Editor.preload, PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={coverableLayout}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Detail" getComponent={() => DetailScreen} />
        <Stack.Screen name="Editor" component={Editor} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Backup" component={Backup} />
        <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditor} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glyph } from "@/components/common/Glyph";
import { FONT, SIZE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { usePalette } from "@/hooks/theme/usePalette";
import { coverableLayout } from "@/navigation/covering";
import ItemsScreen from "@/screens/ItemsScreen";
import NearbyScreen from "@/screens/NearbyScreen";
import SettingsScreen from "@/screens/SettingsScreen";

const Tabs = createBottomTabNavigator();

const ICONS = {
  Items: "tape-measure",
  Nearby: "map-marker-radius-outline",
  Settings: "cog-outline",
};

export function HomeTabs() {
  const { muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const optionsOf = ({ route: { name } }) => ({
    headerShown: false,
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => <Glyph name={ICONS[name]} tone={focused ? "primary" : "muted"} />,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: { fontSize: FONT.tiny },
    // As in the system's own tab bars, whose height is fixed.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: SIZE.tabBar + bottom },
  });
  return (
    <Tabs.Navigator screenOptions={optionsOf} screenLayout={coverableLayout}>
      <Tabs.Screen name="Items" component={ItemsScreen} />
      <Tabs.Screen name="Nearby" getComponent={() => NearbyScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

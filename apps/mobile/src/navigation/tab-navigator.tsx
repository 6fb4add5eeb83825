import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Heart from "lucide-react-native/icons/heart";
import ScanFace from "lucide-react-native/icons/scan-face";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HomeScreen } from "../features/home/screens/home-screen";
import { GalleryScreen } from "../features/previews/screens/gallery-screen";
import { colors, radii, sizes, spacing, typography } from "../theme/tokens";
import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 62;
const INDICATOR_SIZE = { width: 56, height: 30 };

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.indicator, focused && styles.activeIndicator]}>
        <Icon size={sizes.icon} color={color} />
      </View>
    ),
  };
}

export function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: [typography.captionStrong, styles.label],
        tabBarIconStyle: INDICATOR_SIZE,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(ScanFace)} />
      <Tab.Screen name="Gallery" component={GalleryScreen} options={createTabOptions(Heart)} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs, paddingHorizontal: spacing.xxl },
  // Overrides the theme's weight, which the font file does not have.
  label: { fontWeight: "normal" },
  indicator: {
    ...INDICATOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  activeIndicator: { backgroundColor: colors.primaryTint },
});

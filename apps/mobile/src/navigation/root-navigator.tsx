import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "../app/services-context";
import { AnalysesScreen } from "../features/analysis/screens/analyses-screen";
import { AnalysingScreen } from "../features/analysis/screens/analysing-screen";
import { HowItWorksScreen } from "../features/analysis/screens/how-it-works-screen";
import { ResultScreen } from "../features/analysis/screens/result-screen";
import { CaptureScreen } from "../features/capture/screens/capture-screen";
import { useHasInstall } from "../features/install/hooks/use-install";
import { AllLooksScreen } from "../features/looks/screens/all-looks-screen";
import { LookDetailScreen } from "../features/looks/screens/look-detail-screen";
import { CompareScreen } from "../features/previews/screens/compare-screen";
import { PreviewsScreen } from "../features/previews/screens/previews-screen";
import { ShopScreen } from "../features/previews/screens/shop-screen";
import { SideBySideScreen } from "../features/previews/screens/side-by-side-screen";
import { LegalScreen } from "../features/settings/screens/legal-screen";
import { LicencesScreen } from "../features/settings/screens/licences-screen";
import { SettingsScreen } from "../features/settings/screens/settings-screen";
import { PaywallScreen } from "../features/subscription/screens/paywall-screen";
import { WelcomeReplayScreen } from "../features/welcome/screens/welcome-replay-screen";
import { WelcomeScreen } from "../features/welcome/screens/welcome-screen";
import { colors } from "../theme/tokens";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};

const DARK_OPTIONS: NativeStackNavigationOptions = { statusBarStyle: "light" };
const ANALYSING_OPTIONS: NativeStackNavigationOptions = { ...DARK_OPTIONS, animation: "fade" };
const SHOP_OPTIONS: NativeStackNavigationOptions = { statusBarHidden: true, animation: "fade" };

export function RootNavigator() {
  const { systemUi } = useServices();
  const hasInstall = useHasInstall();
  const isMotionReduced = useReducedMotion();

  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    statusBarStyle: "dark",
    // Swipe-back starts at the edge only: elsewhere it would take drags from the Compare divider.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? "fade" : "default",
  };
  const modalOptions: NativeStackNavigationOptions = {
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
  };

  return (
    <NavigationContainer theme={THEME} onReady={() => void systemUi.hideSplashScreen()}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasInstall ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={{ ...modalOptions, ...DARK_OPTIONS }}
            />
            <Stack.Screen
              name="Analysing"
              component={AnalysingScreen}
              options={ANALYSING_OPTIONS}
            />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
            <Stack.Screen name="Analyses" component={AnalysesScreen} />
            <Stack.Screen name="AllLooks" component={AllLooksScreen} />
            <Stack.Screen name="LookDetail" component={LookDetailScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
            <Stack.Screen name="Previews" component={PreviewsScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} options={DARK_OPTIONS} />
            <Stack.Screen name="Shop" component={ShopScreen} options={SHOP_OPTIONS} />
            <Stack.Screen name="SideBySide" component={SideBySideScreen} options={DARK_OPTIONS} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="WelcomeReplay" component={WelcomeReplayScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

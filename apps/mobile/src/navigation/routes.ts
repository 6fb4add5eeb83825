import type { LookCategory } from "@facewise/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CaptureProblem, PhotoSource } from "../features/capture/domain/capture-problem";
import type { TryOnSelection } from "../features/previews/domain/preview";

export type TabParamList = {
  Home: undefined;
  Gallery: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Capture: { source: PhotoSource; problem?: CaptureProblem };
  Analysing: { source: PhotoSource; sourceUri: string };
  Result: { analysisId: string };
  HowItWorks: { analysisId: string };
  Analyses: undefined;
  AllLooks: { analysisId: string; category?: LookCategory };
  LookDetail: TryOnSelection;
  /** A purchase starts the preview of the selection, if there is one. */
  Paywall: TryOnSelection | undefined;
  Previews: { analysisId: string };
  Compare: { previewId: string };
  Shop: { previewId: string };
  SideBySide: { previewIds: readonly string[] };
  Settings: undefined;
  WelcomeReplay: undefined;
  Legal: { documentId: "privacy" | "terms" };
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

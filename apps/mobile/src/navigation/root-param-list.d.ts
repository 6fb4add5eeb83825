import type { RootStackParamList } from "./routes";

// Types `useNavigation()` for the whole app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

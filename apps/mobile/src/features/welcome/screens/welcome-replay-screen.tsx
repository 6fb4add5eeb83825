import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { WelcomePager } from "../components/welcome-pager";

export function WelcomeReplayScreen({ navigation }: ScreenProps<"WelcomeReplay">) {
  return (
    <Screen>
      <ScreenHeader title="How your photo is used" />
      <WelcomePager finishLabel="Done" onFinish={() => navigation.goBack()} />
    </Screen>
  );
}

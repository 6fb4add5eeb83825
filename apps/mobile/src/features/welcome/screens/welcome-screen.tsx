import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { Screen } from "../../../components/screen";
import { createInstall } from "../../install/data/install-record";
import { WelcomePager } from "../components/welcome-pager";

/** Creating the install replaces this screen with Home. */
export function WelcomeScreen() {
  const services = useServices();
  const creation = useMutation({
    mutationFn: () => createInstall(services),
    meta: {
      errorToast: "Facewise needs a little free space to start. Free some up and try again.",
    },
  });
  return (
    <Screen>
      <WelcomePager
        finishLabel="Start"
        isFinishing={creation.isPending}
        onFinish={() => creation.mutate()}
      />
    </Screen>
  );
}

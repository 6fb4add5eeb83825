import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { Button } from "../components/button";
import { MessageView } from "../components/message-view";
import { Screen, ScreenFooter } from "../components/screen";
import { useServices } from "./services-context";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { systemUi } = useServices();
  useEffect(() => void systemUi.hideSplashScreen(), [systemUi]);

  return (
    <Screen>
      <MessageView
        icon={TriangleAlert}
        title="Something went wrong"
        message="Nothing has been deleted. Try again, or close Facewise and open it again."
      />
      <ScreenFooter>
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
      </ScreenFooter>
    </Screen>
  );
}

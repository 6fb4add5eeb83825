import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../components/toast";
import { AppContent } from "./app-content";
import { ErrorScreen } from "./error-screen";
import { createAppServices, ServicesContext } from "./services-context";
import type { Services } from "./services/services";

export function App({ services }: { readonly services: Services }) {
  const [appServices] = useState(() => createAppServices(services));
  const { networkStatus, queryClient } = appServices;

  useEffect(
    () => networkStatus.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [networkStatus],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={appServices}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => queryClient.clear()}>
              <AppContent />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

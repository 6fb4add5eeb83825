import { MutationCache, notifyManager, QueryClient } from "@tanstack/react-query";
import { showToast } from "../components/toast";

declare module "@tanstack/react-query" {
  interface Register {
    /** `errorToast` is shown when the mutation fails. */
    mutationMeta: { errorToast: string };
  }
}

/** Options of a query whose records are read once at launch, and then updated by every write. */
export const RECORD_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
} as const;

export function createQueryClient(): QueryClient {
  // With the default timer, the second tap of a double tap can precede the render of `isPending`.
  notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

  return new QueryClient({
    // Most operations use local storage, so none waits for a connection.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _result, { meta }) => {
        if (meta) showToast(meta.errorToast);
      },
    }),
  });
}

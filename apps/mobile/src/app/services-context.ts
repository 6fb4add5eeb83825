import type { QueryClient } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { RecordStore } from "../storage/record-store";
import { createQueryClient } from "./query-client";
import type { Services } from "./services/services";

/** The entry point's services, with the record store and the cache of its records. */
export interface AppServices extends Services {
  readonly recordStore: RecordStore;
  readonly queryClient: QueryClient;
}

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function createAppServices(services: Services): AppServices {
  return {
    ...services,
    recordStore: new RecordStore(services.keyValueStore),
    queryClient: createQueryClient(),
  };
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}

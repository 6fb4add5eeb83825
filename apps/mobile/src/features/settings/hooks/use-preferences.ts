import { useMutation, useSuspenseQuery } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import {
  getPreferencesQuery,
  updatePreferences,
  type Preferences,
} from "../data/preferences-record";

export function usePreferences(): Preferences {
  return useSuspenseQuery(getPreferencesQuery(useServices())).data;
}

export function useUpdatePreferences() {
  const services = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Preferences>) => updatePreferences(services, changes),
    scope: { id: "preferences" },
    meta: { errorToast: "That setting could not be saved. Try again." },
  });
}

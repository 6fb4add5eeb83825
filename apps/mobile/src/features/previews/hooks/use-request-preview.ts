import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { requestPreview } from "../data/preview-records";
import type { TryOnSelection } from "../domain/preview";

export function useRequestPreview() {
  const services = useServices();
  return useMutation({
    mutationFn: (selection: TryOnSelection) => requestPreview(services, selection),
    // The second request of a double tap waits for the first, and then finds its preview.
    scope: { id: "request-preview" },
    meta: { errorToast: "The preview could not be started. Free up some space and try again." },
  });
}

import { useEffect, useReducer } from "react";
import { useIsForeground } from "../../../hooks/use-is-foreground";
import { useInstall } from "../../install/hooks/use-install";
import { getRemainingCount } from "../data/cached-quota";

/** Returns the number of previews left today, and renders again when it resets at midnight. */
export function useRemainingCount(): number {
  const install = useInstall();
  const resetsAt = install.quota?.resetsAt;
  const isForeground = useIsForeground();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const delayMs = resetsAt === undefined ? 0 : Date.parse(resetsAt) - Date.now();
    if (!isForeground || delayMs <= 0) return undefined;
    const timer = setTimeout(forceRender, delayMs);
    return () => clearTimeout(timer);
  }, [isForeground, resetsAt]);

  return getRemainingCount(install);
}

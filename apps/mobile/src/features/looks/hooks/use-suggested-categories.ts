import { LOOK_CATEGORIES, type LookCategory } from "@facewise/contract";
import { usePreferences } from "../../settings/hooks/use-preferences";

export function useSuggestedCategories(): LookCategory[] {
  const { showsBeards } = usePreferences();
  return LOOK_CATEGORIES.filter((category) => category !== "beard" || showsBeards);
}

import { ScrollView } from "react-native";
import packageJson from "../../../../package.json";
import { ListCard } from "../../../components/card";
import { ActionRow, SwitchRow, ValueRow } from "../../../components/list-rows";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Section } from "../../../components/section";
import type { ScreenProps } from "../../../navigation/routes";
import { DeleteAllDataRow } from "../components/delete-all-data-row";
import { SubscriptionSection } from "../components/subscription-section";
import { usePreferences, useUpdatePreferences } from "../hooks/use-preferences";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const contentStyle = useScrollContentStyle();
  const update = useUpdatePreferences();
  // A switch shows its new value during the write, and returns to the stored one if that fails.
  const preferences = { ...usePreferences(), ...(update.isPending ? update.variables : {}) };

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={contentStyle}>
        <SubscriptionSection />
        <Section title="Suggestions">
          <ListCard>
            <SwitchRow
              label="Show beards"
              value={preferences.showsBeards}
              onValueChange={(showsBeards) => update.mutate({ showsBeards })}
            />
          </ListCard>
        </Section>
        <Section title="Privacy">
          <ListCard>
            <ActionRow
              label="How your photo is used"
              onPress={() => navigation.navigate("WelcomeReplay")}
            />
            <SwitchRow
              label="Send my photo for previews"
              value={preferences.hasUploadConsent}
              onValueChange={(hasUploadConsent) => update.mutate({ hasUploadConsent })}
            />
            <ActionRow
              label="Privacy policy"
              onPress={() => navigation.navigate("Legal", { documentId: "privacy" })}
            />
            <DeleteAllDataRow />
          </ListCard>
        </Section>
        <Section title="About">
          <ListCard>
            <ActionRow
              label="Terms of use"
              onPress={() => navigation.navigate("Legal", { documentId: "terms" })}
            />
            <ActionRow label="Licences" onPress={() => navigation.navigate("Licences")} />
            <ValueRow label="Version" value={packageJson.version} />
          </ListCard>
        </Section>
      </ScrollView>
    </Screen>
  );
}

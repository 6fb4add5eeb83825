import { ScrollView } from "react-native";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Text } from "../../../components/text";
import { TextSections } from "../../../components/text-sections";
import type { ScreenProps } from "../../../navigation/routes";
import { PRIVACY_POLICY, TERMS_OF_USE } from "../domain/legal-documents";

const DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { title, introduction, sections } = DOCUMENTS[route.params.documentId];
  const contentStyle = useScrollContentStyle();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={contentStyle}>
        <Text>{introduction}</Text>
        <TextSections sections={sections} />
      </ScrollView>
    </Screen>
  );
}

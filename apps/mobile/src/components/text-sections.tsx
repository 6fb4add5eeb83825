import { Section } from "./section";
import { Text } from "./text";

interface TextSectionsProps {
  readonly sections: readonly { readonly heading: string; readonly body: string }[];
}

export function TextSections({ sections }: TextSectionsProps) {
  return sections.map(({ heading, body }) => (
    <Section key={heading} title={heading}>
      <Text color="textSecondary">{body}</Text>
    </Section>
  ));
}

import { StackActions, useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import { Button } from "../../../components/button";
import { MessageView } from "../../../components/message-view";
import { ScreenFooter } from "../../../components/screen";
import { getSelection, type Preview } from "../domain/preview";
import { useDeletePreview } from "../hooks/use-preview-actions";

export function MissingPreview({ preview }: { readonly preview: Preview }) {
  const navigation = useNavigation();
  const deletion = useDeletePreview(() =>
    navigation.dispatch(StackActions.popTo("LookDetail", getSelection(preview))),
  );
  return (
    <>
      <MessageView
        isDark
        icon={ImageOff}
        title="This picture is missing"
        message="It is no longer on this phone. Remove it, and you can try on the look again."
      />
      <ScreenFooter>
        <Button
          variant="primaryOnDark"
          label="Remove and open the look"
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate(preview)}
        />
      </ScreenFooter>
    </>
  );
}

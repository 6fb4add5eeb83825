import ImageIcon from "lucide-react-native/icons/image";
import type { ComponentProps } from "react";
import { Button } from "../../../components/button";
import { usePickPhoto } from "../hooks/use-acquire-photo";

export function ChoosePhotoButton(props: Pick<ComponentProps<typeof Button>, "variant" | "style">) {
  const { acquirePhoto, isPending } = usePickPhoto();
  return (
    <Button
      {...props}
      label="Choose photo"
      icon={ImageIcon}
      isBusy={isPending}
      onPress={acquirePhoto}
    />
  );
}

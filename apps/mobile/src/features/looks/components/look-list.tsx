import type { FaceShape } from "@facewise/face";
import { HorizontalList } from "../../../components/horizontal-list";
import type { Look } from "../domain/look";
import { LookCard } from "./look-card";

const FRAME_PICTURE_ASPECT_RATIO = 1.55;

interface LookListProps {
  readonly looks: readonly Look[];
  readonly analysisId: string;
  readonly shape: FaceShape;
}

export function LookList({ looks, analysisId, shape }: LookListProps) {
  const hasOnlyFrames = looks.every((look) => look.category === "frame");
  const pictureAspectRatio = hasOnlyFrames ? FRAME_PICTURE_ASPECT_RATIO : undefined;
  return (
    <HorizontalList
      items={looks}
      itemSize="card"
      renderItem={(look) => (
        <LookCard
          look={look}
          analysisId={analysisId}
          shape={shape}
          pictureAspectRatio={pictureAspectRatio}
        />
      )}
    />
  );
}

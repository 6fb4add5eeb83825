/** The app's catalogue pictures and illustrations. */
import type { BeardLookId, FinishId, FrameLookId, HaircutLookId } from "@facewise/contract";
import { renderFrame } from "../frames/render-frame";
import { encodePhoto } from "../image/codec";
import { createMannequin, type MannequinFraming } from "./mannequin";
import { cloneMannequin, drawMannequinBeard, drawMannequinHaircut } from "./mannequin-looks";

interface MannequinLooks {
  readonly beardId?: BeardLookId;
  readonly haircutId?: HaircutLookId;
  readonly frame?: { readonly lookId: FrameLookId; readonly finishId: FinishId };
}

interface MannequinRenderer {
  /** Returns a JPEG. */
  renderPicture(looks: MannequinLooks): Promise<Buffer>;
}

/** Sculpts and lights the mannequin once, for any number of pictures with the same `framing`. */
export function createMannequinRenderer(framing: MannequinFraming): MannequinRenderer {
  const baldMannequin = createMannequin(framing);
  return {
    async renderPicture({ beardId, haircutId, frame }) {
      const mannequin = cloneMannequin(baldMannequin);
      if (beardId) await drawMannequinBeard(mannequin, beardId);
      if (haircutId) drawMannequinHaircut(mannequin, haircutId);
      if (frame) renderFrame(mannequin.scene, frame.lookId, frame.finishId);
      return encodePhoto(mannequin.scene.photo);
    },
  };
}

import { getFinishIds, type FinishId, type LookId } from "@facewise/contract";
import type { ImageSourcePropType } from "react-native";
import roundHoney from "../../../../assets/looks/frame-round-honey.png";
import roundBlack from "../../../../assets/looks/frame-round-black.png";
import roundTortoiseshell from "../../../../assets/looks/frame-round-tortoiseshell.png";
import roundClear from "../../../../assets/looks/frame-round-clear.png";
import squareNavy from "../../../../assets/looks/frame-square-navy.png";
import squareBlack from "../../../../assets/looks/frame-square-black.png";
import squareTortoiseshell from "../../../../assets/looks/frame-square-tortoiseshell.png";
import squareClear from "../../../../assets/looks/frame-square-clear.png";
import rectangleBlack from "../../../../assets/looks/frame-rectangle-black.png";
import rectangleTortoiseshell from "../../../../assets/looks/frame-rectangle-tortoiseshell.png";
import rectangleNavy from "../../../../assets/looks/frame-rectangle-navy.png";
import rectangleClear from "../../../../assets/looks/frame-rectangle-clear.png";
import catEyeBurgundy from "../../../../assets/looks/frame-cat-eye-burgundy.png";
import catEyeBlack from "../../../../assets/looks/frame-cat-eye-black.png";
import catEyeTortoiseshell from "../../../../assets/looks/frame-cat-eye-tortoiseshell.png";
import catEyeClear from "../../../../assets/looks/frame-cat-eye-clear.png";
import browlineBlack from "../../../../assets/looks/frame-browline-black.png";
import browlineTortoiseshell from "../../../../assets/looks/frame-browline-tortoiseshell.png";
import browlineBurgundy from "../../../../assets/looks/frame-browline-burgundy.png";
import rimlessSilver from "../../../../assets/looks/frame-rimless-silver.png";
import rimlessGold from "../../../../assets/looks/frame-rimless-gold.png";
import rimlessGunmetal from "../../../../assets/looks/frame-rimless-gunmetal.png";
import ovalGunmetal from "../../../../assets/looks/frame-oval-gunmetal.png";
import ovalGold from "../../../../assets/looks/frame-oval-gold.png";
import ovalSilver from "../../../../assets/looks/frame-oval-silver.png";
import aviatorGold from "../../../../assets/looks/frame-aviator-gold.png";
import aviatorSilver from "../../../../assets/looks/frame-aviator-silver.png";
import aviatorGunmetal from "../../../../assets/looks/frame-aviator-gunmetal.png";
import wayfarerBlack from "../../../../assets/looks/frame-wayfarer-black.png";
import wayfarerTortoiseshell from "../../../../assets/looks/frame-wayfarer-tortoiseshell.png";
import wayfarerHoney from "../../../../assets/looks/frame-wayfarer-honey.png";
import wayfarerClear from "../../../../assets/looks/frame-wayfarer-clear.png";
import oversizedTortoiseshell from "../../../../assets/looks/frame-oversized-tortoiseshell.png";
import oversizedBlack from "../../../../assets/looks/frame-oversized-black.png";
import oversizedBurgundy from "../../../../assets/looks/frame-oversized-burgundy.png";
import oversizedClear from "../../../../assets/looks/frame-oversized-clear.png";
import lightStubble from "../../../../assets/looks/beard-light-stubble.jpg";
import heavyStubble from "../../../../assets/looks/beard-heavy-stubble.jpg";
import moustache from "../../../../assets/looks/beard-moustache.jpg";
import goatee from "../../../../assets/looks/beard-goatee.jpg";
import circleBeard from "../../../../assets/looks/beard-circle-beard.jpg";
import chinStrap from "../../../../assets/looks/beard-chin-strap.jpg";
import shortBoxed from "../../../../assets/looks/beard-short-boxed.jpg";
import fullBeard from "../../../../assets/looks/beard-full-beard.jpg";
import buzzCut from "../../../../assets/looks/haircut-buzz-cut.jpg";
import texturedCrop from "../../../../assets/looks/haircut-textured-crop.jpg";
import sidePartQuiff from "../../../../assets/looks/haircut-side-part-quiff.jpg";
import afro from "../../../../assets/looks/haircut-afro.jpg";
import bobWithFringe from "../../../../assets/looks/haircut-bob-with-fringe.jpg";
import longLayers from "../../../../assets/looks/haircut-long-layers.jpg";

// Metro bundles only the files that are imported by name.
const PICTURES: Record<string, ImageSourcePropType> = {
  "frame-round-honey": roundHoney,
  "frame-round-black": roundBlack,
  "frame-round-tortoiseshell": roundTortoiseshell,
  "frame-round-clear": roundClear,
  "frame-square-navy": squareNavy,
  "frame-square-black": squareBlack,
  "frame-square-tortoiseshell": squareTortoiseshell,
  "frame-square-clear": squareClear,
  "frame-rectangle-black": rectangleBlack,
  "frame-rectangle-tortoiseshell": rectangleTortoiseshell,
  "frame-rectangle-navy": rectangleNavy,
  "frame-rectangle-clear": rectangleClear,
  "frame-cat-eye-burgundy": catEyeBurgundy,
  "frame-cat-eye-black": catEyeBlack,
  "frame-cat-eye-tortoiseshell": catEyeTortoiseshell,
  "frame-cat-eye-clear": catEyeClear,
  "frame-browline-black": browlineBlack,
  "frame-browline-tortoiseshell": browlineTortoiseshell,
  "frame-browline-burgundy": browlineBurgundy,
  "frame-rimless-silver": rimlessSilver,
  "frame-rimless-gold": rimlessGold,
  "frame-rimless-gunmetal": rimlessGunmetal,
  "frame-oval-gunmetal": ovalGunmetal,
  "frame-oval-gold": ovalGold,
  "frame-oval-silver": ovalSilver,
  "frame-aviator-gold": aviatorGold,
  "frame-aviator-silver": aviatorSilver,
  "frame-aviator-gunmetal": aviatorGunmetal,
  "frame-wayfarer-black": wayfarerBlack,
  "frame-wayfarer-tortoiseshell": wayfarerTortoiseshell,
  "frame-wayfarer-honey": wayfarerHoney,
  "frame-wayfarer-clear": wayfarerClear,
  "frame-oversized-tortoiseshell": oversizedTortoiseshell,
  "frame-oversized-black": oversizedBlack,
  "frame-oversized-burgundy": oversizedBurgundy,
  "frame-oversized-clear": oversizedClear,
  "beard-light-stubble": lightStubble,
  "beard-heavy-stubble": heavyStubble,
  "beard-moustache": moustache,
  "beard-goatee": goatee,
  "beard-circle-beard": circleBeard,
  "beard-chin-strap": chinStrap,
  "beard-short-boxed": shortBoxed,
  "beard-full-beard": fullBeard,
  "haircut-buzz-cut": buzzCut,
  "haircut-textured-crop": texturedCrop,
  "haircut-side-part-quiff": sidePartQuiff,
  "haircut-afro": afro,
  "haircut-bob-with-fringe": bobWithFringe,
  "haircut-long-layers": longLayers,
};

/** `finishId` defaults to the frame's default finish. */
export function getLookPicture(
  lookId: LookId,
  finishId: FinishId | undefined = getFinishIds(lookId).at(0),
): ImageSourcePropType {
  return PICTURES[finishId ? `${lookId}-${finishId}` : lookId];
}

import type { FaceOverlay, NormalizedPoint } from "@facewise/face";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, durationsMs } from "../../../theme/tokens";
import { projectToView, type FaceGeometry, type Rectangle } from "../domain/face-crop";
import {
  createAngleMarkPath,
  createLinePath,
  createOutlinePath,
  type SvgPath,
} from "../domain/svg-paths";
import { OverlayLabel } from "./overlay-label";

/** Width of the drawing's coordinate space: one unit is about one point on a phone. */
const VIEW_WIDTH = 350;
const ANGLE_ARM_LENGTH = 30;
/** A dark edge on each side of a line keeps it visible on pale skin. */
const CASING_WIDTH = 0.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface MeasurementOverlayProps {
  readonly overlay: FaceOverlay;
  readonly geometry: FaceGeometry;
  readonly crop: Rectangle;
  /** Draws the jaw angle with this label. */
  readonly jawAngleLabel?: string;
}

/** Draws in the outline and the labelled measurement lines over an image that shows `crop`. */
export function MeasurementOverlay({
  overlay,
  geometry,
  crop,
  jawAngleLabel,
}: MeasurementOverlayProps) {
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useEffect(() => {
    // Starts once the screen transition has revealed the photo.
    progress.set(withDelay(durationsMs.short, withTiming(1, { duration: durationsMs.long })));
  }, [progress]);

  const viewHeight = (VIEW_WIDTH * crop.height) / crop.width;
  const projectPoint = (point: NormalizedPoint) => projectToView(point, geometry, crop, VIEW_WIDTH);
  function getAnchor(point: NormalizedPoint) {
    const { x, y } = projectPoint(point);
    return { x: x / VIEW_WIDTH, y: y / viewHeight };
  }
  const { faceLength, foreheadWidth, cheekWidth, jawWidth, jawAngle } = overlay;
  const lines = [faceLength, foreheadWidth, cheekWidth, jawWidth].map((line) =>
    line.map(projectPoint),
  );
  const strokes = [
    { path: createOutlinePath(overlay.outline.map(projectPoint)), color: colors.accent, width: 2 },
    ...lines.map((line) => ({ path: createLinePath(line), color: colors.card, width: 1.5 })),
  ];
  if (jawAngleLabel !== undefined) {
    const path = createAngleMarkPath(jawAngle.map(projectPoint), ANGLE_ARM_LENGTH);
    strokes.push({ path, color: colors.card, width: 3 });
  }
  const casings = strokes.map(({ path, width }) => ({
    path,
    color: colors.photoScrim,
    width: width + 2 * CASING_WIDTH,
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}>
        {[...casings, ...strokes].map((stroke, index) => (
          <DrawnPath key={index} {...stroke} progress={progress} />
        ))}
        {lines.flat().map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <OverlayLabel label="Length" side="above" anchor={getAnchor(faceLength[0])} />
        <OverlayLabel label="Forehead" side="right" anchor={getAnchor(foreheadWidth[1])} />
        <OverlayLabel label="Cheeks" side="right" anchor={getAnchor(cheekWidth[1])} />
        <OverlayLabel label="Jaw" side="right" anchor={getAnchor(jawWidth[1])} />
        {jawAngleLabel !== undefined && (
          <OverlayLabel label={jawAngleLabel} side="left" anchor={getAnchor(jawAngle[1])} />
        )}
      </View>
    </Animated.View>
  );
}

interface DrawnPathProps {
  readonly path: SvgPath;
  readonly color: string;
  readonly width: number;
  /** The fraction of `path` that is drawn. */
  readonly progress: SharedValue<number>;
}

function DrawnPath({ path: { commands, length }, color, width, progress }: DrawnPathProps) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      d={commands}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

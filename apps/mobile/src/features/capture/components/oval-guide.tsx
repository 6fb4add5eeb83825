import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import { colors } from "../../../theme/tokens";

/** Width / height. */
const OVAL_ASPECT_RATIO = 0.73;
/** A larger oval draws the phone closer than arm's length, which distorts the face. */
const MAX_WIDTH_FRACTION = 0.64;
const MAX_HEIGHT_FRACTION = 0.74;

/** Dims the camera picture outside an oval. */
export function OvalGuide() {
  const { width, height, onLayout } = useLayoutSize();
  const radiusX =
    Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION * OVAL_ASPECT_RATIO) / 2;
  const arc = `a ${radiusX} ${radiusX / OVAL_ASPECT_RATIO} 0 1 0`;
  const oval = `M ${width / 2 - radiusX} ${height / 2} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0 Z`;
  return (
    <View onLayout={onLayout} style={styles.guide}>
      <Svg width={width} height={height}>
        <Path
          d={`M 0 0 H ${width} V ${height} H 0 Z ${oval}`}
          fill={colors.photoScrim}
          fillRule="evenodd"
        />
        <Path d={oval} fill="none" stroke={colors.card} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});

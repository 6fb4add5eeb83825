import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

/** Returns the size of the view that receives `onLayout`: a window-wide square until it is measured. */
export function useLayoutSize() {
  const windowWidth = useWindowDimensions().width;
  const [size, setSize] = useState({ width: windowWidth, height: windowWidth });

  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { ...size, aspectRatio: size.width / size.height, onLayout };
}

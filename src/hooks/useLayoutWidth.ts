import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width, which is 0 before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // An inactive screen has no size in a browser.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}

import { useRef, type ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useScrollProps } from "../useScrollProps";
import { useRevealFocusedField } from "./useRevealFocusedField";

/** A themed scroll view that keeps its focused field above the keyboard. */
export function FormScrollView(props: Omit<ScrollViewProps, "onLayout" | "onScroll">): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const revealProps = useRevealFocusedField((y) => scrollRef.current?.scrollTo({ y }));
  return <ScrollView ref={scrollRef} {...useScrollProps()} {...revealProps} {...props} />;
}

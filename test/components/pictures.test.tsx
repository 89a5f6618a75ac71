import { render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { Backdrop } from "@/features/sky/layers/Backdrop";
import { Glows } from "@/features/sky/layers/Glows";
import { Patch } from "@/features/sky/layers/Patch";

const PATCH = {
  imageId: "photograph_m31",
  x: 100,
  y: 200,
  size: 1024,
  rotationDeg: 30,
  isMirrored: true,
  opacity: 0.5,
};

test("a mirrored patch is flipped, then rotated, then moved to its position", () => {
  render(<Patch patch={PATCH} />);
  const { width, transform } = StyleSheet.flatten(screen.root.props.style);
  expect(transform).toEqual([
    { translateX: 100 },
    { translateY: 200 },
    { rotate: "30deg" },
    { scaleX: -1024 / width },
    { scaleY: 1024 / width },
  ]);
});

test("moving a patch does not render its image again", () => {
  render(<Backdrop gradients={[]} patches={[PATCH]} />);
  const { props } = screen.UNSAFE_getByType(Image);
  screen.rerender(<Backdrop gradients={[]} patches={[{ ...PATCH, x: 150, size: 2000, opacity: 1 }]} />);
  expect(screen.UNSAFE_getByType(Image).props).toBe(props);
});

test("tintColor reaches an image that is already shown", () => {
  render(<Backdrop gradients={[]} patches={[PATCH]} />);
  screen.rerender(<Backdrop gradients={[]} patches={[PATCH]} tintColor="red" />);
  expect(screen.UNSAFE_getByType(Image).props.tintColor).toBe("red");
});

test("moving and resizing a glow does not render its gradient again", () => {
  const glow = { key: "sirius", x: 100, y: 200, radius: 12, color: "#E4EDFF" };
  render(<Glows glows={[glow]} coreColor="#FFFFFF" />);
  const { props } = screen.UNSAFE_getByType(Svg);
  screen.rerender(<Glows glows={[{ ...glow, x: 150, radius: 20 }]} coreColor="#FFFFFF" />);
  expect(screen.UNSAFE_getByType(Svg).props).toBe(props);
});

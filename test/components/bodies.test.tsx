import { render, screen } from "@testing-library/react-native";
import Svg, { Image, Use } from "react-native-svg";

import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import { getBodyPicture } from "@/features/bodies/getBodyPicture";
import { Bodies } from "@/features/sky/layers/Bodies";

import { loadBodyScene } from "../support/bodyScenes";

async function renderMoon(fovDeg) {
  const { discs } = await loadBodyScene("moon", "2027-01-15T19:00Z", fovDeg);
  render(
    <Svg>
      <Bodies discs={discs} />
    </Svg>,
  );
}

test("the Moon needs no mesh in a wide field", async () => {
  await renderMoon(120);
  expect(screen.UNSAFE_queryAllByType(Use)).toEqual([]);
});

test("all the pieces of the Moon's mesh share one image", async () => {
  await renderMoon(0.5);
  const hrefs = new Set(screen.UNSAFE_getAllByType(Use).map((piece) => piece.props.href));
  expect(hrefs).toEqual(new Set([`#${screen.UNSAFE_getByType(Image).props.id}`]));
});

test.each(SOLAR_SYSTEM_OBJECTS)("$name has a picture with its own credit", ({ name, target }) => {
  expect(getBodyPicture(target.bodyId).credit.subject).toContain(name);
});

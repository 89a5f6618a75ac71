import { getPanelLayout, getSkyOffset } from "@/theme/skyLayout";

describe("getPanelLayout", () => {
  it("spans the foot of an upright phone", () => {
    expect(getPanelLayout({ width: 390, height: 844 }, 0)).toEqual({ isAtSide: false, width: 390 });
  });

  it.each([
    { device: "notched phone", width: 844, height: 390, rightInset: 47 },
    { device: "small phone", width: 667, height: 375, rightInset: 0 },
    { device: "tablet", width: 1024, height: 768, rightInset: 0 },
  ])("stands to the right of the centre on a $device in landscape", ({ width, height, rightInset }) => {
    const layout = getPanelLayout({ width, height }, rightInset);
    expect(layout.isAtSide).toBe(true);
    expect(width - rightInset - layout.width).toBeGreaterThan(width / 2);
  });

  it("stays at the foot of a landscape window that is too narrow for two columns", () => {
    expect(getPanelLayout({ width: 568, height: 320 }, 0).isAtSide).toBe(false);
  });
});

describe("getSkyOffset", () => {
  it("leaves the sky in place while its centre is clear", () => {
    expect(getSkyOffset(844, 130, 286)).toBe(0);
  });

  it("moves a covered centre into the gap between the bars and the panels", () => {
    const [windowHeight, topHeight, bottomHeight] = [568, 120, 330];
    const centerY = windowHeight / 2 - getSkyOffset(windowHeight, topHeight, bottomHeight);
    expect(centerY).toBeGreaterThan(topHeight);
    expect(centerY).toBeLessThan(windowHeight - bottomHeight);
  });
});

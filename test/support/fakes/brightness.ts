export function createFakeBrightness() {
  const brightness = {
    isDimmed: false,
    async dimScreen() {
      brightness.isDimmed = true;
    },
    async restoreScreen() {
      brightness.isDimmed = false;
    },
  };
  return brightness;
}

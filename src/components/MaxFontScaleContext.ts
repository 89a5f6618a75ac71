import { createContext } from "react";

/** The default `maxFontSizeMultiplier` of each `AppText` in a region that cannot scroll or grow. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

import type { ReactElement } from "react";

import { RADII } from "@/theme/metrics";
import type { Colors } from "@/theme/palettes";
import { useTheme } from "@/theme/theme";

function createStyleSheetText(colors: Colors): string {
  return `
    html {
      color: ${colors.textPrimary};
      accent-color: ${colors.accent};
      caret-color: ${colors.accent};
      scrollbar-color: ${colors.track} transparent;
      -webkit-tap-highlight-color: transparent;
    }
    ::selection { color: ${colors.onAccent}; background-color: ${colors.accent}; }
    ::spelling-error, ::grammar-error { text-decoration-color: ${colors.danger}; }
    :where(:focus-visible) { outline: 2px solid ${colors.accentLight}; outline-offset: -2px; }
    [role="switch"]:focus-visible { outline-offset: 4px; border-radius: ${RADII.field}px; }
    [role="dialog"]:focus-visible { outline: none; }
    input:autofill { background-clip: text; -webkit-text-fill-color: ${colors.textPrimary}; }
    ::-webkit-search-cancel-button { display: none; }
  `;
}

/** Colours what the browser draws itself. public/index.html makes the page black before any script runs. */
export function SystemSurfaces(): ReactElement {
  return <style>{createStyleSheetText(useTheme().colors)}</style>;
}

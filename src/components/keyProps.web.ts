import type { KeyboardEvent } from "react";

import type { KeyActions } from "./keyProps";

/** Props that run `actions` while the element has keyboard focus, in place of the browser's default action. */
export function getKeyProps(actions: KeyActions): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const runAction = actions[event.key];
      if (!runAction) return;
      event.preventDefault();
      event.stopPropagation();
      runAction();
    },
  };
}

import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { sessionRecord } from "@/core/records/session";
import { useIsAppActive } from "@/hooks/useIsAppActive";

import { createRequiredContext } from "../createRequiredContext";
import { useRecordStore } from "../records/useRecord";
import { useServices } from "../services";
import { useLocationStores } from "./ActiveLocationProvider";
import { createAutoLocator, type AutoLocator } from "./autoLocator";

const [AutoLocatorContext, useAutoLocator] = createRequiredContext<AutoLocator>("automatic location");
export { useAutoLocator };

/** Requests a fix at launch and on each return to the foreground. Its children never wait for one. */
export function AutoLocationProvider({ children }: { children: ReactNode }): ReactElement {
  const { location } = useServices();
  const { linkLocation, towns } = useLocationStores();
  const session = useRecordStore(sessionRecord);
  const isAppActive = useIsAppActive();
  const [locator] = useState(() => createAutoLocator(location, session, towns));

  // The navigator applies the launch link in a layout effect, which runs before this one.
  useEffect(() => {
    if (isAppActive && linkLocation.getValue() === null) locator.requestFix("automatic");
  }, [isAppActive, linkLocation, locator]);

  return <AutoLocatorContext value={locator}>{children}</AutoLocatorContext>;
}

import { useLayoutEffect } from "react";

import { parseLinkSite, parseLinkTime, type LinkParams } from "@/core/links/linkParams";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { useVisitSite } from "@/state/location/useVisitSite";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { TIME_CONTROL_PATH } from "./routes";

/** Applies the parts of a link that belong to no route: its location, its time and the Time Control sheet. */
export function useLinkEffects(): void {
  const { links } = useServices();
  const { activeLocation } = useLocationStores();
  const visitSite = useVisitSite();
  const clock = useSkyClock();
  const camera = useCameraController();
  const { activePanel, openSheet } = useSkyViewStores();
  const { showNotice } = useNotices();

  // A layout effect, so that the first frame already shows the link's sky.
  useLayoutEffect(() => {
    function applyTime(params: LinkParams): void {
      const utcMs = parseLinkTime(params, activeLocation.getValue().timeZone, showNotice);
      if (utcMs !== undefined && utcMs !== clock.getUtcMs()) clock.pauseAt(utcMs, { isSaved: false });
    }

    function applyLink(url: string): void {
      // A walk or tool restores the time and view when it closes, which would undo those of the link.
      activePanel.setValue(null);
      clock.endTemporaryChanges();
      camera.endTemporaryChanges();

      const [address, query] = url.split("#")[0].split("?");
      const params = Object.fromEntries(new URLSearchParams(query));
      const site = parseLinkSite(params, showNotice);
      const siteRefinement = site && visitSite(site);
      applyTime(params);
      // A time with no offset depends on the site's zone, which the refinement can correct.
      const clockState = clock.getValue();
      void siteRefinement?.then(() => clock.getValue() === clockState && applyTime(params));
      if (address.replace(/\/$/, "").endsWith(`/${TIME_CONTROL_PATH}`)) openSheet.setValue("time");
    }

    const initialUrl = links.getInitialUrl();
    if (initialUrl) applyLink(initialUrl);
    return links.subscribe(applyLink);
  }, [links, activeLocation, visitSite, clock, camera, activePanel, openSheet, showNotice]);
}

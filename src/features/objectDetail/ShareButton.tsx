import type { ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import type { SkyObject } from "@/core/catalog/types";
import { ROUTE_PATHS } from "@/navigation/routes";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";

interface ShareButtonProps {
  object: SkyObject;
}

/** Shares a link that names only the object, never the user's location or time. */
export function ShareButton({ object }: ShareButtonProps): ReactElement {
  const { linkSharing } = useServices();
  const { showNotice } = useNotices();

  async function shareObject(): Promise<void> {
    const path = ROUTE_PATHS.ObjectDetail.replace(":name", object.id);
    try {
      const outcome = await linkSharing.shareLink({ title: `${object.name} in Alidade`, path });
      if (outcome === "copied") showNotice("Link copied");
    } catch {
      showNotice("The link could not be shared");
    }
  }

  return <RoundButton label="Share" icon="share-outline" onPress={shareObject} />;
}

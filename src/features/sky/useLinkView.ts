import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { formatIgnoredValue, parseLinkView, type LinkParams } from "@/core/links/linkParams";
import { getFramingFovDeg } from "@/core/scene/framing";
import type { ScreenProps } from "@/navigation/routes";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useCatalog } from "@/state/catalog";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { useNotices } from "@/state/NoticeProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";

const CONSUMED_PARAMS = { az: undefined, alt: undefined, fov: undefined, select: undefined };

/** Applies the view of a /sky link, then removes it from the route so that going back or reloading does not repeat it. */
export function useLinkView(params: LinkParams | undefined): void {
  const navigation = useNavigation<ScreenProps<"Sky">["navigation"]>();
  const camera = useCameraController();
  const catalog = useCatalog();
  const getSky = useSkyGetter();
  const { selectedObject } = useSkyViewStores();
  const { showNotice } = useNotices();

  useEffect(() => {
    if (!params || Object.keys(CONSUMED_PARAMS).every((name) => params[name] === undefined)) return;
    const { objectName, ...view } = parseLinkView(params, showNotice);
    camera.jumpTo(view);
    navigation.setParams(CONSUMED_PARAMS);
    if (objectName === undefined) return;

    catalog.loadObject(objectName).then(
      (object) => {
        if (!object) return showNotice(formatIgnoredValue("select names no known object"));
        selectedObject.setValue(object);
        if (view.azDeg !== undefined && view.altDeg !== undefined) return;
        camera.jumpTo({ target: object.target, fovDeg: view.fovDeg ?? getFramingFovDeg(object, getSky()) });
      },
      () => showNotice(formatIgnoredValue("select, because the catalogue could not be read")),
    );
  }, [params, navigation, camera, catalog, getSky, selectedObject, showNotice]);
}

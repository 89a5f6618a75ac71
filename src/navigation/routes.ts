import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

import type { LinkParams } from "@/core/links/linkParams";

export type RouteParams = {
  Sky: LinkParams | undefined;
  Search: LinkParams | undefined;
  /** `name` is an object id or any exact name. */
  ObjectDetail: { name: string };
  Locations: undefined;
  Tours: undefined;
  TourPlayer: { tourId: string };
  Settings: undefined;
  About: undefined;
  Tonight: undefined;
  Events: undefined;
  Log: undefined;
  Equipment: undefined;
  Backup: undefined;
};

type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = BottomTabScreenProps<RouteParams, Name>;

/** The link path of each route, in a browser and under alidade://. */
export const ROUTE_PATHS: Record<RouteName, string> = {
  Sky: "sky",
  Search: "search",
  ObjectDetail: "object/:name",
  Locations: "locations",
  Tours: "tours",
  TourPlayer: "tours/:tourId",
  Settings: "settings",
  About: "about",
  Tonight: "tonight",
  Events: "events",
  Log: "log",
  Equipment: "equipment",
  Backup: "backup",
};

/** Opens Sky View with Time Control over it. */
export const TIME_CONTROL_PATH = "time";

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation merges this declaration.
    interface RootParamList extends RouteParams {}
  }
}

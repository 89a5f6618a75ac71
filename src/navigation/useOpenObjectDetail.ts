import { CommonActions, useNavigation, type NavigationAction, type NavigationState } from "@react-navigation/native";
import { useCallback } from "react";

function createOpenAction(state: NavigationState, objectId: string): NavigationAction {
  const params = { name: objectId };
  const currentRoute = state.routes[state.index];
  if (currentRoute.name !== "ObjectDetail") return CommonActions.navigate("ObjectDetail", params);

  // Navigating to the focused tab replaces its history entry, so Back would skip the object now shown.
  return CommonActions.reset({
    ...state,
    routes: state.routes.map((route) => (route === currentRoute ? { ...route, params } : route)),
    history: [...(state.history ?? []), { type: "route", key: currentRoute.key, params }],
  });
}

/** Returns a stable function that opens Object Detail. From another object's page, Back returns to that page. */
export function useOpenObjectDetail(): (objectId: string) => void {
  const navigation = useNavigation();
  return useCallback((objectId) => navigation.dispatch((state) => createOpenAction(state, objectId)), [navigation]);
}

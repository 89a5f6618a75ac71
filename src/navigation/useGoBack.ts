import { useNavigation } from "@react-navigation/native";

/** Returns a function that goes back, or to Sky View when a link opened this screen and there is no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Sky"));
}

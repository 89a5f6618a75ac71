import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";

/** Returns a function that opens the app's system settings or, if that fails, says which permission to grant there. */
export function useOpenAppSettings(permissionName: string): () => void {
  const { openAppSettings } = useServices();
  const { showNotice } = useNotices();
  return () => {
    openAppSettings().catch(() => showNotice(`Open your phone’s settings and allow ${permissionName} for Alidade`));
  };
}

import { describeSetup } from "@/core/telescope/equipmentWording";

import { useOpticalSetup } from "./useOpticalSetup";

/** Describes the equipment in use, such as "Dobsonian 200 with 25 mm, 48×". Null when there is none. */
export function useEquipmentDescription(): string | null {
  const setup = useOpticalSetup();
  return setup && describeSetup(setup);
}

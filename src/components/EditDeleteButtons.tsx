import type { ReactElement } from "react";

import { RoundButton } from "./RoundButton";

interface EditDeleteButtonsProps {
  itemName: string;
  onEdit(): void;
  onDelete(): void;
}

/** The actions at the end of a saved item's row. */
export function EditDeleteButtons({ itemName, onEdit, onDelete }: EditDeleteButtonsProps): ReactElement {
  return (
    <>
      <RoundButton label={`Edit ${itemName}`} icon="create-outline" variant="plain" onPress={onEdit} />
      <RoundButton label={`Delete ${itemName}`} icon="trash-outline" variant="plain" onPress={onDelete} />
    </>
  );
}

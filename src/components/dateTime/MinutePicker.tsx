import type { ReactElement } from "react";

import { listNumbers, NumberGrid } from "./NumberGrid";

interface MinutePickerProps {
  minute: number;
  onChange(minute: number): void;
}

export function formatMinute(minute: number): string {
  return `:${String(minute).padStart(2, "0")}`;
}

/** A multiple of five takes one tap, and any other minute two. */
export function MinutePicker({ minute, onChange }: MinutePickerProps): ReactElement {
  const roundedMinute = minute - (minute % 5);
  return (
    <>
      <NumberGrid
        label="Five-minute steps"
        columnCount={4}
        options={listNumbers(0, 12, 5)}
        formatOption={formatMinute}
        value={minute}
        onChange={onChange}
      />
      <NumberGrid
        label="Exact minute"
        hasDivider
        columnCount={4}
        options={listNumbers(roundedMinute + 1, 4)}
        formatOption={formatMinute}
        value={minute}
        onChange={onChange}
      />
    </>
  );
}

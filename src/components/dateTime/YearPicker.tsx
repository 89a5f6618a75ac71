import type { ReactElement } from "react";

import { MAX_YEAR, MIN_YEAR } from "@/core/time/supportedRange";

import { listNumbers, NumberGrid } from "./NumberGrid";

interface YearPickerProps {
  year: number;
  onChange(year: number): void;
}

const CENTURY_COUNT = (MAX_YEAR - MIN_YEAR) / 100 + 1;

/** Century, decade and year, so that any year is at most three taps away. */
export function YearPicker({ year, onChange }: YearPickerProps): ReactElement {
  const century = year - (year % 100);
  const decade = year - (year % 10);
  return (
    <>
      <NumberGrid
        label="Century"
        maxFontScale={1}
        columnCount={5}
        options={listNumbers(MIN_YEAR, CENTURY_COUNT, 100)}
        formatOption={(option) => (option === MAX_YEAR ? String(option) : `${option}s`)}
        value={century}
        onChange={(option) => onChange(Math.min(MAX_YEAR, option + (year % 100)))}
      />
      {century < MAX_YEAR && (
        <NumberGrid
          label="Decade"
          hasDivider
          columnCount={5}
          options={listNumbers(century, 10, 10)}
          formatOption={(option) => `’${String(option).slice(2)}s`}
          value={decade}
          onChange={(option) => onChange(option + (year % 10))}
        />
      )}
      {century < MAX_YEAR && (
        <NumberGrid
          label="Year"
          hasDivider
          columnCount={5}
          options={listNumbers(decade, 10)}
          value={year}
          onChange={onChange}
        />
      )}
    </>
  );
}

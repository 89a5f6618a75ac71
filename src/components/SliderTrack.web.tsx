import { useRef, type ChangeEvent, type ReactElement } from "react";

import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import type { SliderTrackProps } from "./SliderTrack";

const THUMB_RULES =
  "appearance: none; width: 20px; height: 20px; border: 0; border-radius: 50%; background: currentColor;";

const STYLE_SHEET_TEXT = `
  .slider-track {
    appearance: none; width: 100%; height: ${MIN_TARGET_SIZE}px; margin: 0; border-radius: ${RADII.field}px;
    background: center / 100% 4px no-repeat; cursor: pointer;
  }
  .slider-track::-webkit-slider-thumb { ${THUMB_RULES} }
  .slider-track::-moz-range-thumb { ${THUMB_RULES} }
`;

/** The browser's range input. The slider library's web version ignores keys and can mismeasure its own position. */
export function SliderTrack(props: SliderTrackProps): ReactElement {
  const { label, value, valueText, min, max, step, onChange, onComplete } = props;
  const { colors } = useTheme();
  const pendingValueRef = useRef<number | null>(null);
  const filledPercent = max > min ? (100 * (value - min)) / (max - min) : 0;

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    pendingValueRef.current = event.target.valueAsNumber;
    onChange(event.target.valueAsNumber);
  }

  function completeChange(): void {
    if (pendingValueRef.current !== null) onComplete?.(pendingValueRef.current);
    pendingValueRef.current = null;
  }

  return (
    <>
      <style href="slider-track" precedence="default">
        {STYLE_SHEET_TEXT}
      </style>
      <input
        type="range"
        aria-label={label}
        aria-valuenow={value}
        aria-valuetext={valueText}
        min={min}
        max={max}
        step={step}
        value={value}
        onChange={handleChange}
        onKeyUp={completeChange}
        onMouseUp={completeChange}
        onTouchEnd={completeChange}
        onBlur={completeChange}
        className="slider-track"
        style={{
          color: colors.accent,
          backgroundImage: `linear-gradient(to right, currentColor ${filledPercent}%, ${colors.track} 0)`,
        }}
      />
    </>
  );
}

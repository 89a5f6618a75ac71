/**
 * The dot of one brightness level, in path units. Dots are filled shapes, which rasterise five times faster than
 * stroke caps and let one path hold dots of every size.
 */
interface DotLevel {
  /** From the centre of the dot to the start of `outline`. */
  offsetX: number;
  offsetY: number;
  outline: string;
  /** An index into `WHITE_DOT_OPACITIES`. Undefined for a dot large enough to show its star's colour. */
  opacityIndex: number | undefined;
}

export const WHITE_DOT_OPACITIES = [0.44, 0.8];

function createSquareDot(side: number, opacityIndex: number): DotLevel {
  const offset = -Math.floor(side / 2);
  return { offsetX: offset, offsetY: offset, outline: `h${side}v${side}h-${side}`, opacityIndex };
}

/** Under 2.5 points it cannot be told from a circle, and it costs two thirds as much. `diameter` is even. */
function createHexagonalDot(diameter: number): DotLevel {
  const side = diameter / 2;
  const [run, rise] = [Math.round(0.55 * side), Math.round(0.93 * side)];
  const outline = `h${side}l${run} ${rise}-${run} ${rise}h-${side}l-${run}-${rise}`;
  return { offsetX: -Math.floor(side / 2), offsetY: -rise, outline, opacityIndex: undefined };
}

/** Two cubic curves, which are within 2% of a circle. */
function createRoundDot(diameter: number): DotLevel {
  const handle = Math.round((2 * diameter) / 3);
  const outline = `c${handle} 0 ${handle} ${diameter} 0 ${diameter}s-${handle} -${diameter} 0 -${diameter}`;
  return { offsetX: 0, offsetY: -diameter / 2, outline, opacityIndex: undefined };
}

/** Faintest first. */
export const DOT_LEVELS: readonly DotLevel[] = [
  ...[3, 4, 5, 6, 7, 8, 9, 10].map((side) => createSquareDot(side, 0)),
  ...[9, 10].map((side) => createSquareDot(side, 1)),
  ...[12, 14, 16, 18].map(createHexagonalDot),
  ...[22, 24, 28, 30].map(createRoundDot),
];

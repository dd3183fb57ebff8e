export type Size = { width: number; height: number };

/** Axis-aligned; `x` and `y` are the top-left corner. */
export type Rectangle = Size & { x: number; y: number };

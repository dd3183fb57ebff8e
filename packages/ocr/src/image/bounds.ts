export type Bounds = { left: number; top: number; right: number; bottom: number };

/** The margin on each side, as a fraction of the height. A negative margin is an inset. */
export type Margins = { x: number; y: number };

export function getWidth(bounds: Bounds): number {
  return bounds.right - bounds.left;
}

export function getHeight(bounds: Bounds): number {
  return bounds.bottom - bounds.top;
}

export function getCenterX(bounds: Bounds): number {
  return (bounds.left + bounds.right) / 2;
}

export function getCenterY(bounds: Bounds): number {
  return (bounds.top + bounds.bottom) / 2;
}

export function containsX(bounds: Bounds, x: number): boolean {
  return x >= bounds.left && x <= bounds.right;
}

export function containsY(bounds: Bounds, y: number): boolean {
  return y >= bounds.top && y <= bounds.bottom;
}

export function isInside(inner: Bounds, outer: Bounds): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/** Negative when the two overlap. */
export function getHorizontalGap(first: Bounds, second: Bounds): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function uniteBounds(boundsList: readonly Bounds[]): Bounds {
  return {
    left: Math.min(...boundsList.map((bounds) => bounds.left)),
    top: Math.min(...boundsList.map((bounds) => bounds.top)),
    right: Math.max(...boundsList.map((bounds) => bounds.right)),
    bottom: Math.max(...boundsList.map((bounds) => bounds.bottom)),
  };
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function expandBounds(bounds: Bounds, margins: Margins): Bounds {
  const height = getHeight(bounds);
  return {
    left: bounds.left - margins.x * height,
    top: bounds.top - margins.y * height,
    right: bounds.right + margins.x * height,
    bottom: bounds.bottom + margins.y * height,
  };
}

/** Converts `bounds` to another coordinate system. */
export function mapBounds(
  bounds: Bounds,
  mapX: (x: number) => number,
  mapY: (y: number) => number = mapX,
): Bounds {
  return {
    left: mapX(bounds.left),
    top: mapY(bounds.top),
    right: mapX(bounds.right),
    bottom: mapY(bounds.bottom),
  };
}

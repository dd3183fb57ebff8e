import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import type { Bounds } from "./bounds";

export type Point = { x: number; y: number };

/**
 * A rotated rectangle. `angle` is the text direction in radians, clockwise from the x axis.
 * Its local coordinates are frame pixels from its center, with x along the text direction.
 */
export type Region = Size & { center: Point; angle: number };

export function toFramePoint(region: Region, point: Point): Point {
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  return {
    x: region.center.x + point.x * cos - point.y * sin,
    y: region.center.y + point.x * sin + point.y * cos,
  };
}

/** Returns the bounds of `framePoints` in the coordinates of `region`. */
export function getLocalBounds(region: Region, framePoints: readonly Point[]): Bounds {
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of framePoints) {
    const offsetX = point.x - region.center.x;
    const offsetY = point.y - region.center.y;
    const x = offsetX * cos + offsetY * sin;
    const y = offsetY * cos - offsetX * sin;
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Returns the region that has `bounds` in the coordinates of `region`. */
export function createSubregion(region: Region, bounds: Bounds): Region {
  const localCenter = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  return {
    center: toFramePoint(region, localCenter),
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
    angle: region.angle,
  };
}

export function getCorners(region: Region): Point[] {
  const x = region.width / 2;
  const y = region.height / 2;
  const localCorners = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return localCorners.map((corner) => toFramePoint(region, corner));
}

export function getBoundingBox(region: Region): Rectangle {
  const cos = Math.abs(Math.cos(region.angle));
  const sin = Math.abs(Math.sin(region.angle));
  const width = region.width * cos + region.height * sin;
  const height = region.width * sin + region.height * cos;
  return { x: region.center.x - width / 2, y: region.center.y - height / 2, width, height };
}

export function getOwnBounds({ width, height }: Region): Bounds {
  return { left: -width / 2, top: -height / 2, right: width / 2, bottom: height / 2 };
}

import type { Rectangle, Size } from "@berapa/core/recognition/geometry";

// In widths of the character.
const HORIZONTAL_CLEARANCE = 1;
const VERTICAL_CLEARANCE = 0.5;

/** True when the letter at `box` may be the remainder of a longer word: the "TL" of "TTL". */
export function isNearEdge(frameSize: Size, box: Rectangle): boolean {
  const horizontalDistance = Math.min(box.x, frameSize.width - box.x - box.width);
  const verticalDistance = Math.min(box.y, frameSize.height - box.y - box.height);
  return (
    horizontalDistance < HORIZONTAL_CLEARANCE * box.width ||
    verticalDistance < VERTICAL_CLEARANCE * box.width
  );
}

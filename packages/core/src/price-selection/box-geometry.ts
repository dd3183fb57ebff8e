import type { Rectangle } from "../recognition/geometry";

export function getBoundingBox(boxes: Rectangle[]): Rectangle {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Per axis: 0 when `box` is centred in `container`, 1 when its centre is on the edge. */
export function getCenterOffset(box: Rectangle, container: Rectangle): { x: number; y: number } {
  return {
    x: Math.abs((2 * (box.x - container.x) + box.width) / container.width - 1),
    y: Math.abs((2 * (box.y - container.y) + box.height) / container.height - 1),
  };
}

export function isCenterInside(box: Rectangle, container: Rectangle): boolean {
  const offset = getCenterOffset(box, container);
  return offset.x <= 1 && offset.y <= 1;
}

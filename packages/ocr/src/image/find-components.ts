import type { Size } from "@berapa/core/recognition/geometry";
import type { Bounds } from "./bounds";

/** One value per pixel, row-major. */
export type GrayImage = Size & { values: ArrayLike<number> };

/** Consecutive foreground pixels of row `y`. `right` is exclusive. */
export type PixelRun = { y: number; left: number; right: number };

/** Connected foreground pixels. `right` and `bottom` are exclusive. */
export type Component = Bounds & { runs: PixelRun[]; area: number };

/** Returns the 8-connected components of the pixels whose value is above `threshold`. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const unvisitedRunsByRow = Array.from({ length: image.height }, (_, y) =>
    findRuns(image, y, threshold),
  );
  const components: Component[] = [];
  for (const rowRuns of unvisitedRunsByRow) {
    for (const seedRun of rowRuns) {
      rowRuns.delete(seedRun);
      components.push(createComponent(takeConnectedRuns(seedRun, unvisitedRunsByRow)));
    }
  }
  return components;
}

function findRuns({ values, width }: GrayImage, y: number, threshold: number): Set<PixelRun> {
  const runs = new Set<PixelRun>();
  const rowOffset = y * width;
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && (values[rowOffset + x] ?? 0) > threshold) {
      x++;
    }
    if (x > left) {
      runs.add({ y, left, right: x });
    }
  }
  return runs;
}

/** Breadth-first search that removes each run it reaches from `unvisitedRunsByRow`. */
function takeConnectedRuns(seedRun: PixelRun, unvisitedRunsByRow: Set<PixelRun>[]): PixelRun[] {
  const runs = [seedRun];
  for (const run of runs) {
    for (const rowRuns of [unvisitedRunsByRow[run.y - 1], unvisitedRunsByRow[run.y + 1]]) {
      rowRuns?.forEach((neighbor) => {
        if (neighbor.left <= run.right && neighbor.right >= run.left) {
          rowRuns.delete(neighbor);
          runs.push(neighbor);
        }
      });
    }
  }
  return runs;
}

function createComponent(runs: PixelRun[]): Component {
  const component = { runs, area: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const run of runs) {
    component.area += run.right - run.left;
    component.left = Math.min(component.left, run.left);
    component.right = Math.max(component.right, run.right);
    component.top = Math.min(component.top, run.y);
    component.bottom = Math.max(component.bottom, run.y + 1);
  }
  return component;
}

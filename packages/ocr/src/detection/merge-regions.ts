import { createSubregion, getCorners, getLocalBounds, type Region } from "../image/region";

// Both are fractions of the taller region's height.
const MAX_GAP = 0.3;
const MAX_CENTER_OFFSET = 0.3;
const MIN_HEIGHT_RATIO = 0.7;

/** Joins neighbors on one baseline, so that `72 rb` is not read as 72. Sorted tallest first. */
export function mergeRegions(regions: readonly Region[]): Region[] {
  const lines: Region[] = [];
  for (const region of [...regions].sort((first, second) => second.height - first.height)) {
    const lineIndex = lines.findIndex((line) => isOnSameLine(line, region));
    const line = lines[lineIndex];
    if (line === undefined) {
      lines.push(region);
    } else {
      lines[lineIndex] = extendLine(line, region);
    }
  }
  return lines;
}

function isOnSameLine(line: Region, region: Region): boolean {
  const bounds = getLocalBounds(line, getCorners(region));
  const gap = Math.max(bounds.left, -bounds.right) - line.width / 2;
  const centerOffset = Math.abs(bounds.top + bounds.bottom) / 2;
  return (
    region.height >= MIN_HEIGHT_RATIO * line.height &&
    gap <= MAX_GAP * line.height &&
    centerOffset <= MAX_CENTER_OFFSET * line.height
  );
}

function extendLine(line: Region, region: Region): Region {
  const { left, right } = getLocalBounds(line, [...getCorners(line), ...getCorners(region)]);
  return createSubregion(line, { left, right, top: -line.height / 2, bottom: line.height / 2 });
}

import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, getHeight } from "../image/bounds";
import { PLANE_COUNT, type PlanarImage } from "../image/sample-region";
import { closeGaps, getMedian } from "../image/statistics";

/** A fraction of the typical energy of a text row, above the noise. */
const MIN_TEXT_ENERGY = 0.25;
/** The rows by which the text may exceed the estimate. */
const MAX_OVERSHOOT = 3;

/**
 * Moves the top and bottom of `estimate` to the rows where its text ends. Rows of text have strong
 * horizontal gradients whatever their colors, while underlines and borders have none.
 */
export function findTextRows(image: PlanarImage, estimate: Bounds): Bounds {
  const inset = Math.round(getHeight(estimate) / 4);
  const [coreTop, coreBottom] = [estimate.top + inset, estimate.bottom - inset];
  const energies = getRelativeEnergies(image, { ...estimate, top: coreTop, bottom: coreBottom });
  const textRows = [...energies.keys()].filter(
    (y) => y >= coreTop && y < coreBottom && (energies[y] ?? 0) > MIN_TEXT_ENERGY,
  );
  const [firstRow, lastRow] = [textRows[0] ?? coreTop, textRows.at(-1) ?? coreBottom];
  return {
    ...estimate,
    top: findBoundaryRow(energies, firstRow, estimate.top - MAX_OVERSHOOT) + 1,
    bottom: findBoundaryRow(energies, lastRow, estimate.bottom + MAX_OVERSHOOT),
  };
}

/** Returns the first blank row after `startRow`. On a patterned background, the flattest one. */
function findBoundaryRow(energies: readonly number[], startRow: number, limitRow: number): number {
  const direction = Math.sign(limitRow - startRow);
  const rows = Array.from(
    { length: Math.abs(limitRow - startRow) },
    (_, index) => startRow + (index + 1) * direction,
  );
  const getEnergy = (y: number): number => energies[y] ?? 0;
  return (
    rows.find((y) => getEnergy(y) <= MIN_TEXT_ENERGY) ??
    findMaximum(rows, (y) => -getEnergy(y)) ??
    limitRow
  );
}

/** For each row: 0 for the flattest row, 1 for the median row of `core`. */
function getRelativeEnergies(image: PlanarImage, core: Bounds): number[] {
  const rawEnergies = Array.from({ length: image.height }, (_, y) => getRowEnergy(image, y, core));
  const energies = closeGaps(rawEnergies);
  const noiseEnergy = Math.min(...energies);
  const textEnergy = getMedian(energies.slice(core.top, core.bottom));
  return energies.map((energy) => (energy - noiseEnergy) / (textEnergy - noiseEnergy || 1));
}

function getRowEnergy(
  { values, width, height }: PlanarImage,
  y: number,
  { left, right }: Bounds,
): number {
  let energy = 0;
  for (let plane = 0; plane < PLANE_COUNT; plane++) {
    const rowOffset = (plane * height + y) * width;
    for (let index = rowOffset + left; index < rowOffset + right; index++) {
      const gradient = (values[index + 1] ?? 0) - (values[index - 1] ?? 0);
      energy += gradient * gradient;
    }
  }
  return energy;
}

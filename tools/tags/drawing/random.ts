import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = {
  /** Uniform in [min, max). */
  getNumber(min: number, max: number): number;
  /** Uniform in [min, max]. */
  getInteger(min: number, max: number): number;
  getBoolean(trueProbability: number): boolean;
  getDigits(digitCount: number): string;
  pickItem<Item>(items: readonly Item[]): Item;
};

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);

  function getNumber(min: number, max: number): number {
    return min + uniformFloat32(generator) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1));
  }

  function getBoolean(trueProbability: number): boolean {
    return getNumber(0, 1) < trueProbability;
  }

  function getDigits(digitCount: number): string {
    return Array.from({ length: digitCount }, () => getInteger(0, 9)).join("");
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError("pickItem requires a non-empty items array");
    }
    return item;
  }

  return { getNumber, getInteger, getBoolean, getDigits, pickItem };
}

import { createHash } from 'node:crypto';

export interface RandomSource {
  /** Returns a number from `min`, inclusive, to `max`, exclusive. */
  drawNumber(min?: number, max?: number): number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** Creates a source that yields the same sequence for the same `seed`. */
export function createRandomSource(seed: string): RandomSource {
  let drawCount = 0;
  function drawNumber(min = 0, max = 1): number {
    const fraction = createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
    return min + fraction * (max - min);
  }
  return {
    drawNumber,
    drawInteger: (min, max) => Math.floor(drawNumber(min, max + 1)),
    drawBoolean: (probability) => drawNumber() < probability,
    drawItem(items) {
      const item = items[Math.floor(drawNumber(0, items.length))];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}

import type { Vector } from '../geometry/vector';
import { evaluateTrack, type Track, type VectorTrack } from '../motion/track';

/** Evaluates tracks at one progress value. */
export class Sampler {
  constructor(
    readonly progress: number,
    /** -1 mirrors positions and asymmetric angles in the sagittal plane. */
    readonly zSign: number,
    readonly isPeriodic: boolean,
  ) {}

  getNumber(track: Track = 0): number {
    return evaluateTrack(track, this.progress, this.isPeriodic);
  }

  getMirroredNumber(track?: Track): number {
    return this.getNumber(track) * this.zSign;
  }

  getVector([x, y, z]: VectorTrack): Vector {
    return [this.getNumber(x), this.getNumber(y), this.getMirroredNumber(z)];
  }
}

import type { Path } from '../geometry/path';
import type { Point } from '../geometry/point';
import type { Sphere } from '../geometry/vector';

export interface Paint {
  fill?: string;
  stroke?: { color: string; width: number };
  opacity?: number;
}

export interface Shape {
  path: Path;
  paint: Paint;
  /** Marks a surface patch, which is omitted if its area never reaches this many cm². */
  minimumArea?: number;
  /** Omitted as a last resort from a file that exceeds the size limit. */
  isOptional?: boolean;
}

/** One part of the body or the equipment at one progress value, in image centimetres. */
export interface Drawing {
  name: string;
  /** Back to front. The shape and vertex counts are the same at every progress value. */
  shapes: Shape[];
  /** `origin` and `rotation` give the moving frame in which the shapes change least. */
  origin: Point;
  rotation: number;
  /** Approximates the part in 3D, for depth ordering. */
  listSpheres(): Sphere[];
  /** Name prefixes of parts that cover this one, whatever their depth. */
  coveredBy?: readonly string[];
}

export const fillPath = (path: Path, fill: string): Shape => ({ path, paint: { fill } });

export function strokePath(path: Path, color: string, width: number, opacity?: number): Shape {
  return { path, paint: { stroke: { color, width }, opacity } };
}

/** Fills `path`, expanded by `radius` with round corners. */
export function fillRoundedPath(path: Path, color: string, radius: number): Shape {
  return { path, paint: { fill: color, stroke: { color, width: 2 * radius } } };
}

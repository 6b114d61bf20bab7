import type { Camera } from '../geometry/camera';
import { sampleRange } from '../geometry/scalar';
import {
  addScaled,
  crossVectors,
  dotVectors,
  getDirection,
  lerpVectors,
  measureDistance,
  Y_AXIS,
  type Vector,
} from '../geometry/vector';
import { evaluateTrack, type Track } from '../motion/track';
import { PALETTE } from '../scene/palette';
import { SIDES, SIGN_BY_SIDE, type Side } from '../solver/skeleton';
import { resolveAnchor, type Anchor } from './anchors';
import {
  createTube,
  getKeyContext,
  type Cylinder,
  type Prop,
  type PropContext,
  type PropPart,
  type Solid,
} from './prop';

export const BAR_RADIUS = 1.4;
export const PLATE_RADIUS = 22.5;
const PLATE_THICKNESS = 8;
const BARBELL_PLATE_OFFSET = 68;
const SLEEVE_LENGTH = 14;
const HAND_HALF_WIDTH = 9;
/** A plate whose axis is within about 30° of the view direction would hide the athlete. */
const MAX_OPAQUE_PLATE_DEPTH = 0.86;

/** The line through both grips. */
export interface BarLine {
  origin: Vector;
  axis: Vector;
  gripHalfWidth: number;
}

export function getBarLine({ body }: PropContext): BarLine {
  const [left, right] = [body.left.hand.end, body.right.hand.end];
  return {
    origin: lerpVectors(left, right, 0.5),
    axis: getDirection(left, right),
    gripHalfWidth: measureDistance(left, right) / 2,
  };
}

function locateOnBar({ origin, axis }: BarLine, side: Side, offset: number): Vector {
  return addScaled(origin, axis, offset * SIGN_BY_SIDE[side]);
}

export function createPlateSolid(center: Vector, axis: Vector, radius: number, length = PLATE_THICKNESS): Cylinder {
  return {
    kind: 'cylinder',
    center,
    axis,
    radius,
    length,
    color: PALETTE.plateShade,
    faceColor: PALETTE.plate,
    grooveRadius: radius * 0.72,
  };
}

/**
 * Splits a bar at the hands, so that each piece has its own depth. `camber` bends the bar: it gives the height
 * offset by distance outward from the grip.
 */
export function createShaftParts(line: BarLine, halfLength: number, camber: Track = 0): PropPart[] {
  const innerEdge = Math.max(0, line.gripHalfWidth - HAND_HALF_WIDTH);
  const outerEdge = line.gripHalfWidth + HAND_HALF_WIDTH;
  const tracePiece = (side: Side, from: number, to: number): Vector[] =>
    sampleRange(from, to, camber === 0 ? 2 : 4).map((offset) =>
      addScaled(locateOnBar(line, side, offset), Y_AXIS, evaluateTrack(camber, offset - line.gripHalfWidth)),
    );
  return SIDES.flatMap((side) => {
    const createPiece = (from: number, to: number, coveredBy: string[]): PropPart => ({
      name: `bar-${side}`,
      role: 'contact',
      solids: [createTube(tracePiece(side, from, to), BAR_RADIUS, PALETTE.steel)],
      placement: line,
      coveredBy,
      rigidLength: 2 * line.gripHalfWidth,
    });
    return [
      createPiece(0, innerEdge, []),
      createPiece(innerEdge, outerEdge, [`forearm-${side}`]),
      createPiece(outerEdge, Math.max(halfLength, outerEdge + 2), []),
    ];
  });
}

const getSideDepth = (line: BarLine, side: Side, camera: Camera): number =>
  dotVectors(line.axis, camera.depth) * SIGN_BY_SIDE[side];

function createPlateParts(line: BarLine, context: PropContext, offset: number, options: BarOptions): PropPart[] {
  const { plateRadius = PLATE_RADIUS, nearPlate } = options;
  return SIDES.map((side) => {
    const depth = getSideDepth(getBarLine(getKeyContext(context, 0)), side, context.camera);
    const isNear = depth > 0;
    const isTransparent = isNear && (nearPlate ? nearPlate === 'outline' : depth > MAX_OPAQUE_PLATE_DEPTH);
    const locateBarPoint = (distance: number) => locateOnBar(line, side, offset + distance);
    const plate = { ...createPlateSolid(locateBarPoint(PLATE_THICKNESS / 2), line.axis, plateRadius), isTransparent };
    const collarCenter = locateBarPoint(isNear ? PLATE_THICKNESS + 1 : -1);
    const collar: Solid = {
      kind: 'cylinder',
      center: collarCenter,
      axis: line.axis,
      radius: 3.6,
      length: 2,
      color: PALETTE.iron,
    };
    const sleeve = createTube(
      [locateBarPoint(PLATE_THICKNESS + 3), locateBarPoint(PLATE_THICKNESS + SLEEVE_LENGTH)],
      2.3,
      PALETTE.steel,
    );
    const solids = isNear ? [plate, collar, sleeve] : [sleeve, plate, collar];
    return { name: `plate-${side}`, role: 'rigid', solids, placement: line, coveredBy: isNear ? [] : [`bar-${side}`] };
  });
}

export interface BarOptions {
  plateRadius?: number;
  /** By default the near plate is an outline when it faces the camera. */
  nearPlate?: 'outline' | 'solid';
}

/** A barbell through both grips, or centred on `center`. */
export function createBarbell(options: BarOptions & { center?: Anchor } = {}): Prop {
  return (context) => {
    const gripLine = getBarLine(context);
    const line = options.center ? { ...gripLine, origin: resolveAnchor(options.center, context) } : gripLine;
    // Seen end-on, the shaft is behind the near collar.
    const isHidden = Math.abs(getSideDepth(line, 'right', context.camera)) > 0.9999;
    return [
      ...createShaftParts(line, BARBELL_PLATE_OFFSET - 2).map((part) => ({ ...part, isHidden })),
      ...createPlateParts(line, context, BARBELL_PLATE_OFFSET, options),
    ];
  };
}

/** The end of the barbell that is nearer to the camera: the point to trace for a bar path. */
export const BAR_END: Anchor = (context) => {
  const line = getBarLine(context);
  const side = getSideDepth(line, 'right', context.camera) >= 0 ? 'right' : 'left';
  return locateOnBar(line, side, BARBELL_PLATE_OFFSET + PLATE_THICKNESS + SLEEVE_LENGTH);
};

export function createEzBar(options: BarOptions = {}): Prop {
  const plateOffset = 44;
  return (context) => {
    const line = getBarLine(context);
    return [
      ...createShaftParts(line, plateOffset - 2, { [-15]: 0, [-9]: 3, 9: -3, 15: 0 }),
      ...createPlateParts(line, context, plateOffset, { plateRadius: 13, ...options }),
    ];
  };
}

/** A hexagonal frame around the athlete, with a handle through each grip. */
export function createTrapBar(options: BarOptions = {}): Prop {
  const plateOffset = 58;
  return (context) => {
    const line = getBarLine(context);
    const forward = crossVectors(Y_AXIS, line.axis);
    const frameParts = SIDES.flatMap((side) => {
      const createPart = (coveredBy: string[], ...points: [offset: number, ahead: number][]): PropPart => {
        const vertices = points.map(([offset, ahead]) => addScaled(locateOnBar(line, side, offset), forward, ahead));
        return {
          name: `bar-${side}`,
          role: 'contact',
          solids: [createTube(vertices, BAR_RADIUS, PALETTE.steel)],
          placement: line,
          coveredBy,
        };
      };
      const width = line.gripHalfWidth;
      return [
        createPart([`forearm-${side}`], [width, -22], [width, 22]),
        ...[1, -1].map((sign) =>
          createPart([], [0, 36 * sign], [width - 13, 36 * sign], [width + 20, 0], [plateOffset - 2, 0]),
        ),
      ];
    });
    return [...frameParts, ...createPlateParts(line, context, plateOffset, options)];
  };
}

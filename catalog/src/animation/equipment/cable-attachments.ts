import { addScaled, getDirection, measureDistance, type Vector } from '../geometry/vector';
import { PALETTE } from '../scene/palette';
import { SIDES, type Side } from '../solver/skeleton';
import { computeCathetus } from '../solver/two-bone-chain';
import { createShaftParts, getBarLine } from './bars';
import { createTube, type PropContext, type PropPart } from './prop';

export type CableAttachment = 'handle' | 'doubleHandle' | 'bar' | 'wideBar' | 'rope' | 'ankleStrap';

const ROPE_HALF_LENGTH = 30;

/** `clip` is where the cable ends. */
interface AttachedParts {
  clip: Vector;
  parts: PropPart[];
}

function createStirrup({ body }: PropContext, side: Side, clip: Vector): PropPart {
  const { hand, handleAxis } = body[side];
  const points = [clip, addScaled(hand.end, handleAxis, 6.5), addScaled(hand.end, handleAxis, -6.5), clip];
  return {
    name: `handle-${side}`,
    role: 'loose',
    solids: [createTube(points, 0.9, PALETTE.steel)],
    coveredBy: [`forearm-${side}`],
  };
}

function createRopeEnd({ body }: PropContext, side: Side, clip: Vector): PropPart {
  const grip = body[side].hand.end;
  const knot = addScaled(grip, getDirection(clip, grip), 6);
  return {
    name: `rope-${side}`,
    role: 'loose',
    solids: [
      createTube([knot, clip], 1.4, PALETTE.iron),
      { kind: 'ball', center: knot, radius: 2.5, color: PALETTE.ironShade },
    ],
    coveredBy: [`forearm-${side}`],
  };
}

/** Builds `attachment` on the body, turned towards `pulley`. `side` selects the limb of a one-sided attachment. */
export function attachToCable(
  attachment: CableAttachment,
  side: Side,
  pulley: Vector,
  context: PropContext,
): AttachedParts {
  const line = getBarLine(context);
  const moveTowardPulley = (from: Vector, distance: number) =>
    addScaled(from, getDirection(from, pulley), Math.min(distance, measureDistance(from, pulley)));
  switch (attachment) {
    case 'handle': {
      const clip = moveTowardPulley(context.body[side].hand.end, 13);
      return { clip, parts: [createStirrup(context, side, clip)] };
    }
    case 'doubleHandle': {
      const clip = moveTowardPulley(line.origin, 16);
      return { clip, parts: SIDES.map((handSide) => createStirrup(context, handSide, clip)) };
    }
    case 'rope': {
      const clip = moveTowardPulley(line.origin, Math.max(8, computeCathetus(ROPE_HALF_LENGTH, line.gripHalfWidth)));
      return { clip, parts: SIDES.map((handSide) => createRopeEnd(context, handSide, clip)) };
    }
    case 'bar':
      return { clip: line.origin, parts: createShaftParts(line, 26) };
    case 'wideBar':
      return { clip: line.origin, parts: createShaftParts(line, 58, { 9: 0, 30: -10 }) };
    case 'ankleStrap': {
      const { end, axis } = context.body[side].shank;
      const center = addScaled(end, axis, -7);
      const strap = { kind: 'cylinder', center, axis, radius: 4.4, length: 5, color: PALETTE.frame } as const;
      return { clip: moveTowardPulley(center, 4), parts: [{ name: 'strap', role: 'loose', solids: [strap] }] };
    }
  }
}

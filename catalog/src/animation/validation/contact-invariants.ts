import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  createVolume,
  getSoleFrame,
  LIMB_SEGMENTS,
  SOLE_THICKNESS,
  TRUNK_SEGMENTS,
  type Segment,
} from '../body/body-volumes';
import { createCollider, measureExtent, type Collider } from '../body/volume';
import { approximateSolid } from '../equipment/solid-spheres';
import { encloseSpheres, isNearBox, type BoundingBox } from '../geometry/bounding-box';
import { translateFrame } from '../geometry/frame';
import { getItem, measureRange } from '../geometry/scalar';
import type { Sphere } from '../geometry/vector';
import type { Shot } from '../motion/pose';
import type { Stage } from '../scene/stage';
import { FOOT_STATIONS, SIDES, type Side, type Skeleton } from '../solver/skeleton';
import { checkMaximum, type Invariant } from './motion-invariants';

/** All in centimetres. */
const MAX_OVERLAP = 2;
const MAX_FLOOR_PENETRATION = 0.2;
const MAX_SUPPORT_GAP = 1.5;
const MAX_STRETCH = 0.1;
/** Further from the floor, the height of a body part is taken from its bounding box. */
const MAX_EXACT_HEIGHT = 5;

const BODY_PARTS: { name: string; segment: Segment; side: Side }[] = [
  ...TRUNK_SEGMENTS.map((segment) => ({ name: segment, segment, side: 'right' as const })),
  ...SIDES.flatMap((side) => LIMB_SEGMENTS.map((segment) => ({ name: `${side} ${segment}`, segment, side }))),
];

function measureHeight(body: Skeleton, segment: Segment, side: Side): number {
  const height = -measureExtent(createVolume(body, segment, side), [0, -1, 0]);
  if (segment !== 'foot') return height;
  return Math.min(
    height,
    ...Object.values(FOOT_STATIONS).map((station) => getSoleFrame(body[side], station).origin[1]),
  );
}

/** The volume of a foot is the shoe's upper, so it is lowered to reach the underside of the sole. */
function createSoleCollider(body: Skeleton, side: Side): Collider {
  const foot = translateFrame(body[side].foot, [0, -SOLE_THICKNESS, 0]);
  return createCollider(createVolume({ ...body, [side]: { ...body[side], foot } }, 'foot', side));
}

/** Returns the parts of the skeleton that determine the volume of `segment`. */
function selectVolumeInputs(body: Skeleton, segment: Segment, side: Side): unknown {
  switch (segment) {
    case 'pelvis':
      return [body.pelvis, body.right.thigh, body.left.thigh];
    case 'torso':
      return [body.right.upperArm.start, body.left.upperArm.start, body.chest, body.pelvis];
    case 'neck':
    case 'head':
      return body[segment];
    case 'foot':
      return [body[side].foot, body[side].toeBend];
    default:
      return body[side][segment];
  }
}

/** Maps `items`, and reuses the previous result while `getKey` returns an equal value. Most parts are stationary. */
function mapChanges<Item, Result>(
  items: Item[],
  getKey: (item: Item) => unknown,
  compute: (item: Item) => Result,
): Result[] {
  let previous: { key: unknown; result: Result } | undefined;
  return items.map((item) => {
    const key = getKey(item);
    if (!previous || !isEqual(previous.key, key)) previous = { key, result: compute(item) };
    return previous.result;
  });
}

interface PropShape {
  spheres: Sphere[];
  bounds: BoundingBox;
}

function measurePropGap(collider: Collider, { spheres, bounds }: PropShape): number {
  if (!isNearBox(collider.bounds, bounds.min, bounds.max)) return Infinity;
  return spheres.reduce((gap, sphere) => Math.min(gap, collider.measureGap(sphere)), Infinity);
}

/** Returns each part of the body and of the equipment, with its shape at every stage. */
function traceParts(stages: Stage[]) {
  const bodyParts = BODY_PARTS.map(({ name, segment, side }) => ({
    name,
    segment,
    shapes: mapChanges(
      stages,
      ({ body }) => selectVolumeInputs(body, segment, side),
      ({ body }) => {
        const collider = createCollider(createVolume(body, segment, side));
        const [, lowerBound] = collider.bounds.min;
        return { collider, height: lowerBound > MAX_EXACT_HEIGHT ? lowerBound : measureHeight(body, segment, side) };
      },
    ),
  }));
  const props = getItem(stages, 0).parts.map(({ name, role }, partIndex) => {
    const samples = stages.map(({ parts }) => getItem(parts, partIndex));
    const shapes = mapChanges(
      samples,
      ({ solids }) => solids,
      ({ solids }): PropShape => {
        const spheres = role === 'loose' ? [] : solids.flatMap(approximateSolid);
        return { spheres, bounds: encloseSpheres(spheres) };
      },
    );
    return { name, role, shapes, stretch: measureRange(samples.map(({ rigidLength = 0 }) => rigidLength)) };
  });
  return { bodyParts, props };
}

type ContactCheck = (stages: Stage[], parts: ReturnType<typeof traceParts>, shot: Shot) => string[];

const checkFloor: ContactCheck = (stages, { bodyParts, props }) =>
  [
    ...bodyParts.map(({ name, shapes }) => ({ name, heights: shapes.map(({ height }) => height) })),
    ...props.map(({ name, shapes }) => ({ name, heights: shapes.map(({ bounds }) => bounds.min[1]) })),
  ].flatMap(({ name, heights }) =>
    checkMaximum(
      stages,
      MAX_FLOOR_PENETRATION,
      (_stage, index) => -getItem(heights, index),
      (depth) => `${name} is ${depth} cm below the floor`,
    ),
  );

const checkOverlaps: ContactCheck = (stages, { bodyParts, props }) =>
  bodyParts
    // A hand encloses what it holds.
    .filter(({ segment }) => segment !== 'hand')
    .flatMap((bodyPart) =>
      props.flatMap((prop) => {
        let overlap = 0;
        const measureOverlap = (_stage: Stage, index: number) => {
          const bodyShape = getItem(bodyPart.shapes, index);
          const propShape = getItem(prop.shapes, index);
          const hasMoved =
            index === 0 || bodyShape !== bodyPart.shapes[index - 1] || propShape !== prop.shapes[index - 1];
          if (hasMoved) overlap = -measurePropGap(bodyShape.collider, propShape);
          return overlap;
        };
        return checkMaximum(
          stages,
          MAX_OVERLAP,
          measureOverlap,
          (depth) => `${prop.name} overlaps ${bodyPart.name} by ${depth} cm`,
        );
      }),
    );

const checkRigidity: ContactCheck = (_stages, { props }) =>
  props
    .filter(({ stretch }) => stretch > MAX_STRETCH)
    .map(({ name, stretch }) => `${name} is rigid, but the motion stretches it by ${stretch.toFixed(2)} cm`);

const checkSupport: ContactCheck = (stages, { bodyParts, props }, { isAirborne }) => {
  // A part that moves, such as a barbell, cannot be what holds the body up.
  const supports = props.flatMap(({ role, shapes }) =>
    role === 'contact' && new Set(shapes).size === 1 ? shapes.slice(0, 1) : [],
  );
  const gaps = stages.map(({ body }, index) => {
    const shapes = bodyParts.map((part) => getItem(part.shapes, index));
    const floorGap = Math.min(...shapes.map(({ height }) => height));
    if (floorGap <= MAX_SUPPORT_GAP) return floorGap;
    const colliders = [
      ...shapes.map(({ collider }) => collider),
      ...SIDES.map((side) => createSoleCollider(body, side)),
    ];
    let gap = floorGap;
    for (const collider of colliders) {
      if (gap > MAX_SUPPORT_GAP) gap = Math.min(gap, ...supports.map((support) => measurePropGap(collider, support)));
    }
    return gap;
  });
  if (isAirborne && Math.min(...gaps) <= MAX_SUPPORT_GAP) return [];
  return checkMaximum(
    stages,
    MAX_SUPPORT_GAP,
    (_stage, index) => getItem(gaps, index),
    (gap) => `the body floats ${gap} cm from any support`,
  );
};

/** Checks the floor, overlaps between the body and the equipment, rigid parts, and that something supports the body. */
export const checkContacts: Invariant = (stages, { shot }) => {
  const parts = traceParts(stages);
  return uniq([checkFloor, checkOverlaps, checkRigidity, checkSupport].flatMap((check) => check(stages, parts, shot)));
};

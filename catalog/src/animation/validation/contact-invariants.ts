import { minBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  createVolume,
  getSoleFrame,
  LIMB_SEGMENTS,
  SOLE_THICKNESS,
  TRUNK_SEGMENTS,
  type Segment,
} from '../body/body-volumes';
import { createGapFunction, measureExtent } from '../body/volume';
import { approximateSolid } from '../equipment/solid-spheres';
import { translateFrame } from '../geometry/frame';
import { getItem, measureRange } from '../geometry/scalar';
import type { Sphere } from '../geometry/vector';
import type { Stage } from '../scene/stage';
import { FOOT_STATIONS, SIDES, type Side, type Skeleton } from '../solver/skeleton';
import { checkMaximum, type Invariant } from './motion-invariants';

/** All in centimetres. */
const MAX_OVERLAP = 2;
const MAX_FLOOR_PENETRATION = 0.2;
const MAX_SUPPORT_GAP = 1.5;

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
function createSoleGapFunction(body: Skeleton, side: Side) {
  const foot = translateFrame(body[side].foot, [0, -SOLE_THICKNESS, 0]);
  return createGapFunction(createVolume({ ...body, [side]: { ...body[side], foot } }, 'foot', side));
}

function measureMinimum(spheres: Sphere[], measure: (sphere: Sphere) => number): number {
  let minimum = Infinity;
  for (const sphere of spheres) minimum = Math.min(minimum, measure(sphere));
  return minimum;
}

function measureContacts({ body, parts }: Stage) {
  const soleGapFunctions = SIDES.map((side) => createSoleGapFunction(body, side));
  const bodyParts = BODY_PARTS.map((part) => ({
    ...part,
    measureGap: createGapFunction(createVolume(body, part.segment, part.side)),
  }));
  const props = parts.map(({ solids, role }) => {
    const spheres = role === 'loose' ? [] : solids.flatMap(approximateSolid);
    const gaps = bodyParts.map(({ name, segment, measureGap }) => ({
      name,
      segment,
      gap: measureMinimum(spheres, measureGap),
    }));
    const soleGaps = soleGapFunctions.map((measureGap) => measureMinimum(spheres, measureGap));
    return {
      height: measureMinimum(spheres, ({ center, radius }) => center[1] - radius),
      supportGap: role === 'contact' ? Math.min(...gaps.map(({ gap }) => gap), ...soleGaps) : Infinity,
      // A hand encloses what it holds.
      nearest: minBy(
        gaps.filter(({ segment }) => segment !== 'hand'),
        ({ gap }) => gap,
      ),
    };
  });
  return { props, heights: BODY_PARTS.map(({ segment, side }) => measureHeight(body, segment, side)) };
}

/** Checks the floor, overlaps between the body and the equipment, and that something supports the body. */
export const checkContacts: Invariant = (stages, { shot }) => {
  const contacts = stages.map(measureContacts);
  const { parts } = getItem(stages, 0);
  const getProp = (stageIndex: number, partIndex: number) => getItem(getItem(contacts, stageIndex).props, partIndex);

  const floorViolations = BODY_PARTS.flatMap(({ name }, partIndex) =>
    checkMaximum(
      stages,
      MAX_FLOOR_PENETRATION,
      (_stage, index) => -getItem(getItem(contacts, index).heights, partIndex),
      (depth) => `${name} is ${depth} cm below the floor`,
    ),
  );

  const propViolations = parts.flatMap(({ name, rigidLength }, partIndex) => {
    const deepest = minBy(
      stages.flatMap((_stage, index) => getProp(index, partIndex).nearest ?? []),
      ({ gap }) => gap,
    );
    const lengthChange =
      rigidLength === undefined
        ? 0
        : measureRange(stages.map((stage) => getItem(stage.parts, partIndex).rigidLength ?? 0));
    return [
      ...checkMaximum(
        stages,
        MAX_FLOOR_PENETRATION,
        (_stage, index) => -getProp(index, partIndex).height,
        (depth) => `${name} is ${depth} cm below the floor`,
      ),
      ...checkMaximum(
        stages,
        MAX_OVERLAP,
        (_stage, index) => -(getProp(index, partIndex).nearest?.gap ?? Infinity),
        (depth) => `${name} overlaps ${deepest?.name} by ${depth} cm`,
      ),
      ...(lengthChange > 4 ? [`${name} is rigid, but the motion stretches it by ${lengthChange.toFixed(1)} cm`] : []),
    ];
  });

  // A part that moves, such as a barbell, cannot be what holds the body up.
  const fixedPartIndices = parts.flatMap((part, partIndex) =>
    stages.every((stage) => isEqual(getItem(stage.parts, partIndex).solids, part.solids)) ? [partIndex] : [],
  );
  const measureSupportGap = (_stage: Stage, index: number) =>
    Math.min(
      ...getItem(contacts, index).heights,
      ...fixedPartIndices.map((partIndex) => getProp(index, partIndex).supportGap),
    );
  const supportViolations = shot.isAirborne
    ? []
    : checkMaximum(stages, MAX_SUPPORT_GAP, measureSupportGap, (gap) => `the body floats ${gap} cm from any support`);

  return uniq([...floorViolations, ...propViolations, ...supportViolations]);
};

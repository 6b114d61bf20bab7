import { addScaled, getDirection, measureDistance, setHeight, type Vector } from '../geometry/vector';
import { PALETTE } from '../scene/palette';
import { resolveAnchor, type Anchor } from './anchors';
import { BAR_RADIUS, createPlateSolid } from './bars';
import { combineProps } from './compose';
import { createBox } from './machine-parts';
import { createTube, type Prop } from './prop';

interface LandmineOptions {
  pivot: Vector;
  /** The point of the bar that the athlete moves. */
  hold: Anchor;
  /** Distance along the bar from `hold` to the plate; negative is towards the pivot. */
  plateOffset: number;
}

/** A barbell with one end in a floor pivot and a plate on the other. */
export function createLandmine({ pivot, hold, plateOffset }: LandmineOptions): Prop {
  return combineProps(createBox(setHeight(pivot, 4), 26, 26), (context) => {
    const origin = resolveAnchor(hold, context);
    const axis = getDirection(pivot, origin);
    const tip = addScaled(origin, axis, Math.max(3, plateOffset + 14));
    return [
      {
        name: 'bar',
        role: 'rigid',
        solids: [createTube([pivot, tip], BAR_RADIUS, PALETTE.steel)],
        coveredBy: ['forearm-right', 'plate'],
        rigidLength: measureDistance(pivot, origin),
      },
      { name: 'plate', role: 'rigid', solids: [createPlateSolid(addScaled(origin, axis, plateOffset), axis, 16)] },
    ];
  });
}

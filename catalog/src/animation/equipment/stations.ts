import { PALETTE } from '../scene/palette';
import { alignAnchor, createJointAnchor, freezeAnchor, offsetAnchor } from './anchors';
import { createBarbell, createShaftParts, getBarLine, type BarOptions } from './bars';
import { combineProps, freezeProp, mirrorProps } from './compose';
import { createFrameTube, createPost } from './machine-parts';
import type { Prop } from './prop';

const START_GRIP = freezeAnchor(createJointAnchor('grip'));

/** A fixed bar through both grips, between two uprights. It also serves at waist height, for an inverted row. */
export function createPullUpBar(): Prop {
  const halfWidth = 60;
  return combineProps(
    freezeProp((context) => createShaftParts(getBarLine(context), halfWidth - 3)),
    mirrorProps((_side, sign) => [createPost(offsetAnchor(START_GRIP, [0, 5, halfWidth * sign]), [38, 0, 0])]),
  );
}

/** Parallel bars through the grips, on uprights in front of the athlete. */
export function createDipBars(): Prop {
  return mirrorProps((side) => {
    const grip = freezeAnchor(createJointAnchor('grip', side));
    const front = offsetAnchor(grip, [42, 0, 0]);
    return [
      createPost(front, [36, 0, 0]),
      createFrameTube([offsetAnchor(grip, [-18, 0, 0]), front], {
        name: `bar-${side}`,
        role: 'contact',
        radius: 1.9,
        color: PALETTE.steel,
        coveredBy: [`forearm-${side}`],
      }),
    ];
  });
}

/** A barbell on two vertical rails. The grips must keep a constant x. */
export function createSmithMachine({ height = 215, ...barOptions }: BarOptions & { height?: number } = {}): Prop {
  const locateRailTop = (sign: number) => alignAnchor(START_GRIP, { y: height, z: 60 * sign });
  const crossbar = createFrameTube([locateRailTop(1), locateRailTop(-1)], { name: 'rail' });
  return combineProps(
    createBarbell(barOptions),
    mirrorProps((_side, sign) => [createPost(locateRailTop(sign), [40, 0, 0])]),
    // The rigid length makes a bar that leaves the rails an invariant violation.
    (context) => crossbar(context).map((part) => ({ ...part, rigidLength: getBarLine(context).origin[0] })),
  );
}

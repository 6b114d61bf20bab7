import { createJointAnchor, offsetAnchor, type Anchor } from '../../equipment/anchors';
import { combineProps, mirrorProps } from '../../equipment/compose';
import { createBand, createPost } from '../../equipment/machine-parts';
import type { Prop } from '../../equipment/prop';
import { lerpVectors, type Vector } from '../../geometry/vector';

/** A band that passes under both soles to the hands. */
export function createBandUnderFeet(): Prop {
  return mirrorProps((side, sign) => {
    const outerEdge = offsetAnchor(createJointAnchor('sole', side), [0, 1, 6 * sign]);
    return [
      createBand(offsetAnchor(createJointAnchor('sole'), [0, 1, 0]), outerEdge),
      createBand(outerEdge, createJointAnchor('grip', side)),
    ];
  });
}

const createAnchorPost = (anchor: Vector): Prop => createPost(offsetAnchor(anchor, [0, 10, 0]));

/** A band from each hand to a post at `anchor`. */
export function createAnchoredBand(anchor: Vector): Prop {
  return combineProps(
    createAnchorPost(anchor),
    mirrorProps((side) => [createBand(anchor, createJointAnchor('grip', side))]),
  );
}

/** A band from a post behind the athlete, which bends around the ribs when the hands come together. */
export function createBandFromBehind(anchor: Vector): Prop {
  const ribHalfWidth = 21;
  return combineProps(
    createAnchorPost(anchor),
    mirrorProps((side, sign) => {
      const besideRibs: Anchor = ({ body }) => {
        const grip = body[side].hand.end;
        const [x, y, z] = lerpVectors(anchor, grip, (body.chest.origin[0] - anchor[0]) / (grip[0] - anchor[0]));
        return [x, y, Math.max(Math.abs(z), ribHalfWidth) * sign];
      };
      return [createBand(anchor, besideRibs), createBand(besideRibs, createJointAnchor('grip', side))];
    }),
  );
}

import { SIDES, SIGN_BY_SIDE, type Side } from '../solver/skeleton';
import { getKeyContext, type Prop, type PropContext, type PropPart } from './prop';

export function combineProps(...props: Prop[]): Prop {
  return (context) => props.flatMap((prop) => prop(context));
}

/** `sign` is 1 for the right side and -1 for the left; multiply z coordinates by it. */
export function mirrorProps(createProps: (side: Side, sign: number) => Prop[]): Prop {
  return combineProps(...SIDES.flatMap((side) => createProps(side, SIGN_BY_SIDE[side])));
}

/** Keeps `prop` as it is at `progress`. */
export function freezeProp(prop: Prop, progress: 0 | 0.5 | 1 = 0): Prop {
  // The stages of one shot share their `keyBodies` and camera.
  const partsByKeyBodies = new WeakMap<PropContext['keyBodies'], PropPart[]>();
  return (context) => {
    const parts = partsByKeyBodies.get(context.keyBodies) ?? prop(getKeyContext(context, progress));
    partsByKeyBodies.set(context.keyBodies, parts);
    return parts;
  };
}

import { parseKnots } from '../geometry/path';
import type { Vector } from '../geometry/vector';
import { fillPath, type Drawing, type Shape } from '../scene/drawing';
import { mixColors, PALETTE } from '../scene/palette';
import type { Side, Skeleton } from '../solver/skeleton';
import { createBodyDrawing, type BodyStyle } from './body-style';
import { createBoneVolume, createVolume, type LIMB_SEGMENTS } from './body-volumes';
import { drawShoe } from './draw-shoe';
import { drawMuscles } from './muscle-panels';
import { PROFILES } from './profiles';
import { traceSilhouette } from './silhouette';
import { projectPatch } from './surface-patch';
import { createVolumeView } from './volume-view';

type LimbSegment = (typeof LIMB_SEGMENTS)[number];
type BoneName = Exclude<LimbSegment, 'foot'>;

/** The shadow in the palm and between the curled fingers, which tells an underhand grip from an overhand one. */
const FINGER_SHADOW = parseKnots('3,-95 4.8,-35* 5.2,-62* 10,-68* 5.2,-80* 5.2,-102* 10,-114* 5.2,-120* 4.8,-150*');

interface SegmentOptions {
  /** Drawn over the skin and under the muscles. */
  clothing?: Shape[];
  coveredBy?: string[];
}

/** Distal segments move with their contact point, so that fitting error accumulates where overlap hides it. */
export function locateLimbOrigin(limbs: Skeleton[Side], segment: LimbSegment): Vector {
  if (segment === 'foot') return limbs.foot.origin;
  if (segment === 'thigh' || segment === 'upperArm') return limbs[segment].start;
  // The forearm's drawing includes a hand that cannot bend.
  return limbs[segment === 'forearm' && limbs.isWristRigid ? 'hand' : segment].end;
}

function drawSegment(
  body: Skeleton,
  side: Side,
  style: BodyStyle,
  boneName: BoneName,
  { clothing = [], coveredBy }: SegmentOptions = {},
): Drawing {
  const { dimming } = style[side];
  const bone = body[side][boneName];
  const volume = createVolume(body, boneName, side);
  const view = createVolumeView(volume, style.camera);
  const { outline, shade } = traceSilhouette(view);
  const isLeg = boneName === 'thigh' || boneName === 'shank';
  const [color, shadeColor] = isLeg ? [PALETTE.leg, PALETTE.legShade] : [PALETTE.skin, PALETTE.skinShade];
  const isFist = boneName === 'hand' && body[side].handShape === 'fist';
  const shapes = [
    fillPath(outline, mixColors(color, PALETTE.farSkin, dimming)),
    ...(dimming > 0 || boneName === 'hand'
      ? []
      : [{ ...fillPath(shade, shadeColor), isOptional: boneName === 'upperArm' }]),
    ...(isFist ? [{ ...fillPath(projectPatch(view, FINGER_SHADOW), PALETTE.fingerShadow), minimumArea: 11 }] : []),
    ...clothing,
    ...drawMuscles(view, boneName, style.highlights, { side, dimming }),
  ];
  const origin = locateLimbOrigin(body[side], boneName);
  return createBodyDrawing(`${boneName}-${side}`, style, { volume, origin, axis: bone.axis }, shapes, coveredBy);
}

export function drawLeg(body: Skeleton, side: Side, style: BodyStyle): Drawing[] {
  const { dimming, isLegHidden } = style[side];
  if (isLegHidden) return [];
  const shorts = traceSilhouette(createVolumeView(createBoneVolume(body[side].thigh, PROFILES.shorts), style.camera));
  const clothing = [fillPath(shorts.outline, mixColors(PALETTE.shorts, PALETTE.farShorts, dimming))];
  return [
    drawSegment(body, side, style, 'thigh', { clothing, coveredBy: dimming > 0 ? ['pelvis', 'glutes'] : ['glutes'] }),
    drawSegment(body, side, style, 'shank', { coveredBy: [`foot-${side}`] }),
    drawShoe(body, side, style),
  ];
}

export function drawArm(body: Skeleton, side: Side, style: BodyStyle): Drawing[] {
  const { dimming, isArmHidden } = style[side];
  if (isArmHidden) return [];
  const upperArm = drawSegment(body, side, style, 'upperArm', { coveredBy: dimming > 0 ? ['torso'] : [] });
  const forearm = drawSegment(body, side, style, 'forearm');
  const hand = drawSegment(body, side, style, 'hand', { coveredBy: [forearm.name] });
  if (!body[side].isWristRigid) return [upperArm, forearm, hand];
  const listSpheres = () => [...forearm.listSpheres(), ...hand.listSpheres()];
  return [upperArm, { ...forearm, shapes: [...hand.shapes, ...forearm.shapes], listSpheres }];
}

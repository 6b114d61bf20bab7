import { parseKnots } from '../geometry/path';
import { subtractVectors } from '../geometry/vector';
import { fillPath, type Drawing } from '../scene/drawing';
import { PALETTE } from '../scene/palette';
import { SIDES, type Skeleton } from '../solver/skeleton';
import { createBodyDrawing, type BodyStyle } from './body-style';
import { createVolume } from './body-volumes';
import { drawArm, drawLeg } from './draw-limbs';
import { drawHeadSprite } from './head-sprites';
import { drawMuscles } from './muscle-panels';
import { traceSilhouette } from './silhouette';
import { mirrorPatch, projectPatch } from './surface-patch';
import { createVolumeView } from './volume-view';

const ARMHOLE = parseKnots('54,90 52.5,56 46,58 40,72 37.5,90 40,108 46,122 52.5,124');
const NECKLINE = parseKnots('57.4,0* 56.7,66* 53.8,31 50.4,17 48.6,0 50.4,-17 53.8,-31 56.7,-66*');
const SHIRT_OPENINGS = [ARMHOLE, mirrorPatch(ARMHOLE), NECKLINE];

function listNearParts(style: BodyStyle, segment: string): string[] {
  return SIDES.filter((side) => style[side].dimming === 0).map((side) => `${segment}-${side}`);
}

function drawTorso(body: Skeleton, style: BodyStyle): Drawing {
  const volume = createVolume(body, 'torso');
  const view = createVolumeView(volume, style.camera);
  const { outline, shade } = traceSilhouette(view, 'counterclockwise');
  const shapes = [
    fillPath(traceSilhouette(createVolumeView(createVolume(body, 'neck'), style.camera)).outline, PALETTE.leg),
    fillPath(outline, PALETTE.shirt),
    fillPath(shade, PALETTE.shirtShade),
    ...SHIRT_OPENINGS.map((patch) => ({ ...fillPath(projectPatch(view, patch), PALETTE.leg), minimumArea: 8 })),
    ...drawMuscles(view, 'torso', style.highlights),
  ];
  const { origin } = body.chest;
  const coveredBy = [...listNearParts(style, 'upperArm'), ...(style.isHeadBehindTorso ? [] : ['head'])];
  return createBodyDrawing(
    'torso',
    style,
    { volume, origin, axis: subtractVectors(origin, body.pelvis.origin) },
    shapes,
    coveredBy,
  );
}

/** The glutes are a separate part because they also cover the tops of the thighs. */
function drawPelvis(body: Skeleton, style: BodyStyle): Drawing[] {
  const volume = createVolume(body, 'pelvis');
  const view = createVolumeView(volume, style.camera);
  const placement = { volume, origin: body.pelvis.origin, axis: body.pelvis.up };
  const shorts = fillPath(traceSilhouette(view).outline, PALETTE.shorts);
  const pelvis = createBodyDrawing(
    'pelvis',
    style,
    placement,
    [shorts],
    ['torso', 'glutes', ...listNearParts(style, 'thigh')],
  );
  const glutes = drawMuscles(view, 'pelvis', style.highlights);
  return glutes.length > 0 ? [pelvis, createBodyDrawing('glutes', style, placement, glutes)] : [pelvis];
}

function drawHead(body: Skeleton, style: BodyStyle): Drawing {
  const placement = { volume: createVolume(body, 'head'), origin: body.head.origin, axis: body.head.up };
  const shapes = drawHeadSprite(style.headSprite, body.head, style.camera);
  return createBodyDrawing('head', style, placement, shapes, style.isHeadBehindTorso ? ['torso'] : []);
}

export function drawBody(body: Skeleton, style: BodyStyle): Drawing[] {
  return [
    ...drawPelvis(body, style),
    drawTorso(body, style),
    drawHead(body, style),
    ...SIDES.flatMap((side) => [...drawLeg(body, side, style), ...drawArm(body, side, style)]),
  ];
}

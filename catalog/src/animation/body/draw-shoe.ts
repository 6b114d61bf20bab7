import { clamp } from 'es-toolkit/math';

import { projectVector } from '../geometry/camera';
import { transformPoint } from '../geometry/frame';
import { createSpline, parseKnots, type Path } from '../geometry/path';
import { dotVectors } from '../geometry/vector';
import { fillPath, fillRoundedPath, type Drawing } from '../scene/drawing';
import { mixColors, PALETTE } from '../scene/palette';
import type { Side, Skeleton } from '../solver/skeleton';
import { createBodyDrawing, type BodyStyle } from './body-style';
import { createVolume, getSoleFrame, SOLE_THICKNESS } from './body-volumes';
import { traceSilhouette } from './silhouette';
import { createVolumeView } from './volume-view';

/** `station,lateral offset` knots. */
const SOLE_OUTLINE = parseKnots('-5.6,2 7,3.9 13,4.4 19.8,1.7 19.8,-1.7 13,-4.4 7,-3.9 -5.6,-2');

export function drawShoe(body: Skeleton, side: Side, style: BodyStyle): Drawing {
  const { camera } = style;
  const { foot } = body[side];
  const { dimming } = style[side];
  const volume = createVolume(body, 'foot', side);
  const traceSole = (widthScale: number): Path =>
    createSpline(
      SOLE_OUTLINE.map(({ point: [station, offset] }) => ({
        point: projectVector(
          camera,
          transformPoint(getSoleFrame(body[side], station), [0, SOLE_THICKNESS / 2, offset * widthScale]),
        ),
      })),
    );
  const soleColor = mixColors(PALETTE.sole, PALETTE.farShoe, dimming * 0.3);
  // The underside covers the upper only while it faces the camera; otherwise it has no width.
  const undersideScale = 1.2 * clamp(-8 * dotVectors(foot.up, camera.depth), 0, 1);
  return createBodyDrawing(`foot-${side}`, style, { volume, origin: foot.origin, axis: foot.forward }, [
    fillRoundedPath(traceSole(1), soleColor, SOLE_THICKNESS / 2),
    fillPath(
      traceSilhouette(createVolumeView(volume, camera)).outline,
      mixColors(PALETTE.shoe, PALETTE.farShoe, dimming),
    ),
    { ...fillPath(traceSole(undersideScale), soleColor), minimumArea: 50 },
  ]);
}

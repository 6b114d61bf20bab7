import type { Muscle } from '@ironweek/core/exercises/taxonomy';

import { parseKnots } from '../geometry/path';
import type { Shape } from '../scene/drawing';
import { mixColors, PALETTE } from '../scene/palette';
import { SIDES, type Side } from '../solver/skeleton';
import type { Segment } from './body-volumes';
import { mirrorPatch, projectPatch, type Patch } from './surface-patch';
import type { VolumeView } from './volume-view';

export interface Highlight {
  muscle: Muscle;
  color: string;
  isSecondary: boolean;
  /** Both sides if undefined. */
  side?: Side;
}

const AZIMUTH_SCALE = 0.88;
const MIN_PANEL_AREA = 12;
const MIN_MINOR_PANEL_AREA = 36;

/** `outlines` are `station,azimuth` knots. Those on the trunk describe its right half. */
function definePanels(segment: Segment, ...outlines: string[]): { segment: Segment } & Record<Side, Patch[]> {
  const patches = outlines.map(parseKnots);
  const isTrunk = segment === 'torso' || segment === 'pelvis';
  return { segment, right: patches, left: isTrunk ? patches.map(mirrorPatch) : patches };
}

const PANELS_BY_MUSCLE: Record<Muscle, ReturnType<typeof definePanels>> = {
  chest: definePanels('torso', '47.5,3* 49.5,38 46.5,80* 38,64 33.5,32 35.5,3* 42,3'),
  front_deltoids: definePanels('upperArm', '-5.6,10 -3,-112 4.5,-108 10.5,-25 15,72* 6,76 -2.5,84'),
  side_deltoids: definePanels('upperArm', '-5.8,90 -3.2,-5 4,8 10,52 15.5,90* 10,128 4,172 -3.2,185'),
  rear_deltoids: definePanels('upperArm', '-5.4,150 -3,222 3,228 9,180 15,108* 6,104 -2.5,96'),
  biceps: definePanels('upperArm', '8.5,6* 14,62 22,72 29,8* 19,4', '8.5,-6* 14,-62 22,-72 29,-8* 19,-4'),
  triceps: definePanels('upperArm', '7,172* 12,108 20,104 28,160* 18,175', '7,186* 12,246 21,252 28,196* 18,184'),
  forearms: definePanels(
    'forearm',
    '0,40* 6,-22 14,-12 23,30* 14,76 6,88',
    '1,140* 7,98 14,90 23,130* 14,185 7,195',
    '1,265* 7,205 14,205 23,265* 14,325 7,328',
  ),
  lats: definePanels('torso', '43,88* 39,130 34,157 25,175* 13,173* 20,122 31,84'),
  upper_back: definePanels('torso', '50,177* 50,142 45.5,108* 40.5,134 35.5,160 28,177* 40,177'),
  trapezius: definePanels('torso', '56.6,176* 56.6,66* 54.6,50 52.6,84* 51.5,130 48,158 41,177* 52,176'),
  lower_back: definePanels('torso', '33,176* 27,146 17,128 10,142* 10,176* 20,176'),
  abdominals: definePanels(
    'torso',
    '33,3* 32.5,26 31,40* 26.8,42* 26.8,22 27,3*',
    '25.8,3* 25.6,22 25.6,42* 20.2,42* 20,22 20,3*',
    '18.8,3* 18.8,22 19,42* 13,34 10,18* 10,3*',
  ),
  obliques: definePanels('torso', '31,47* 33,82* 22,108 11,112* 10.5,72 12,42* 21,48'),
  glutes: definePanels('pelvis', '8,174* 7.5,126 -1,84* -8.5,128 -7.5,172 0,176'),
  quadriceps: definePanels(
    'thigh',
    '6,62* 15,106 27,110 39.5,52* 23,52',
    '4,22* 20,44 31,38 39,8* 30,-16 18,-22',
    '17,-34* 29,-26 40.5,-14* 37,-72 28,-76',
  ),
  hamstrings: definePanels('thigh', '8,172* 14,122 27,116 39,132* 25,176', '8,186* 14,234 27,242 39,226* 25,184'),
  adductors: definePanels('thigh', '4,-14* 17,-26 33,-78* 20,-92 7,-92*', '7,-100* 20,-100 32,-92* 20,-150 8,-160*'),
  abductors: definePanels('thigh', '-6.5,90 -3.5,10 6,10 14,40 21,85* 11,122 4,156 -3.5,156'),
  calves: definePanels('shank', '2.5,166* 9,104 19,104 29,168* 15,176', '2.5,194* 9,256 20,256 30.5,192* 15,184'),
};

/** Later highlights are drawn over earlier ones. A dimmed limb shows no secondary muscles. */
export function drawMuscles(
  view: VolumeView,
  segment: Segment,
  highlights: readonly Highlight[],
  limb?: { side: Side; dimming: number },
): Shape[] {
  const dimming = limb?.dimming ?? 0;
  return highlights.flatMap(({ muscle, color, isSecondary, side: workingSide }) => {
    const panels = PANELS_BY_MUSCLE[muscle];
    if (panels.segment !== segment || (isSecondary && dimming > 0)) return [];
    const paint = { fill: mixColors(color, PALETTE.farShorts, dimming * 0.28), opacity: isSecondary ? 0.8 : 1 };
    const isOptional = isSecondary || dimming > 0;
    const minimumArea = isOptional ? MIN_MINOR_PANEL_AREA : MIN_PANEL_AREA;
    const sides = (limb ? [limb.side] : SIDES).filter((side) => side === (workingSide ?? side));
    return sides
      .flatMap((side) => panels[side])
      .map((patch) => ({ path: projectPatch(view, patch, AZIMUTH_SCALE), paint, minimumArea, isOptional }));
  });
}

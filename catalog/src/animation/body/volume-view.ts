import { memoize } from 'es-toolkit/function';

import { projectVector, type Camera } from '../geometry/camera';
import { dotPoints, getPerpendicular, normalizePoint, offsetPoint, type Point } from '../geometry/point';
import { atan2Degrees, cosDegrees, getItem, sinDegrees, wrapDegrees } from '../geometry/scalar';
import { crossVectors, dotVectors, subtractVectors } from '../geometry/vector';
import type { Profile } from './profile';
import type { Volume } from './volume';

/** One ring of a volume in the image plane. */
export interface RingView {
  /** Image direction of increasing stations. */
  direction: Point;
  /** Azimuths at which the ring touches the outline, clockwise and counterclockwise of `direction`. */
  edgeAzimuths: readonly [clockwise: number, counterclockwise: number];
  /** The middle of the visible azimuths, which lie between `edgeAzimuths`. */
  facingAzimuth: number;
  locate(azimuth: number): Point;
}

export interface VolumeView {
  profile: Profile;
  getRing(station: number): RingView;
}

export function createVolumeView({ profile, getSection }: Volume, camera: Camera): VolumeView {
  const chord = subtractVectors(
    getSection(getItem(profile.stations, -1)).center,
    getSection(getItem(profile.stations, 0)).center,
  );
  const chordDirection = normalizePoint(projectVector(camera, chord));
  const getRing = (station: number): RingView => {
    const section = getSection(station);
    const radii = profile.getRadii(station);
    const center = projectVector(camera, section.center);
    const anterior = projectVector(camera, section.anterior);
    const lateral = projectVector(camera, section.lateral);
    const medial = projectVector(camera, section.medial);
    // The chord stabilises the direction where a bent axis points at the camera.
    const direction = normalizePoint(offsetPoint(projectVector(camera, section.axis), chordDirection, 0.5));
    const normal = getPerpendicular(direction);
    const findEdgeAzimuth = (sign: number): number => {
      const sagittal = sign * dotPoints(anterior, normal);
      const frontal = (sign * (dotPoints(lateral, normal) - dotPoints(medial, normal))) / 2;
      return atan2Degrees(frontal * radii[frontal > 0 ? 2 : 3], sagittal * radii[sagittal > 0 ? 0 : 1]);
    };
    const handedness = Math.sign(dotVectors(crossVectors(section.anterior, section.lateral), section.axis));
    const clockwise = findEdgeAzimuth(1);
    const opposite = clockwise - 180 * handedness;
    const counterclockwise = opposite + wrapDegrees(findEdgeAzimuth(-1) - opposite);
    const locateRingPoint = (azimuth: number): Point => {
      const cosine = cosDegrees(azimuth);
      const sine = sinDegrees(azimuth);
      const sagittal = offsetPoint(center, anterior, cosine * radii[cosine > 0 ? 0 : 1]);
      return sine > 0
        ? offsetPoint(sagittal, lateral, sine * radii[2])
        : offsetPoint(sagittal, medial, -sine * radii[3]);
    };
    return {
      direction,
      edgeAzimuths: [clockwise, counterclockwise],
      facingAzimuth: (clockwise + counterclockwise) / 2,
      locate: locateRingPoint,
    };
  };
  return { profile, getRing: memoize(getRing) };
}

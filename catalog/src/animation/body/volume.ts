import { clamp } from 'es-toolkit/math';

import { cosDegrees, getItem, lerp, sampleRange, sinDegrees } from '../geometry/scalar';
import { addScaled, dotVectors, subtractVectors, type Sphere, type Vector } from '../geometry/vector';
import type { Profile } from './profile';

/** The plane of one ring. `medial` is the negated `lateral` unless the ring is sheared. */
export interface Section {
  center: Vector;
  axis: Vector;
  anterior: Vector;
  lateral: Vector;
  medial: Vector;
}

/** A profile lofted along a bone or the spine. */
export interface Volume {
  profile: Profile;
  getSection(station: number): Section;
}

export const MESH_AZIMUTHS = sampleRange(0, 360, 17).slice(1);

/** Azimuth 0 is anterior, 90 lateral and 180 posterior. `margin` is added to the radius. */
export function locateSurfacePoint(volume: Volume, station: number, azimuth: number, margin = 0): Vector {
  const section = volume.getSection(station);
  const [anterior, posterior, lateral, medial] = volume.profile.getRadii(station);
  const cosine = cosDegrees(azimuth);
  const sine = sinDegrees(azimuth);
  const sagittal = addScaled(section.center, section.anterior, cosine * ((cosine > 0 ? anterior : posterior) + margin));
  return sine > 0
    ? addScaled(sagittal, section.lateral, sine * (lateral + margin))
    : addScaled(sagittal, section.medial, -sine * (medial + margin));
}

/** Returns the largest coordinate along `direction` of the rings at `stations`. */
export function measureExtent(volume: Volume, direction: Vector, stations = volume.profile.meshStations): number {
  const extents = stations.map((station) => {
    const section = volume.getSection(station);
    const [anterior, posterior, lateral, medial] = volume.profile.getRadii(station);
    const sagittal = dotVectors(section.anterior, direction);
    const frontal = Math.max(
      dotVectors(section.lateral, direction) * lateral,
      dotVectors(section.medial, direction) * medial,
      0,
    );
    return (
      dotVectors(section.center, direction) + Math.hypot(sagittal * (sagittal > 0 ? anterior : posterior), frontal)
    );
  });
  return Math.max(...extents);
}

export function approximateVolume(volume: Volume): Sphere[] {
  const { stations, meshStations, getRadii } = volume.profile;
  const ringStations = meshStations.filter(
    (station) => station >= getItem(stations, 0) && station <= getItem(stations, -1),
  );
  return ringStations.flatMap((station) => {
    const section = volume.getSection(station);
    const [anterior, posterior, lateral] = getRadii(station);
    const radius = (anterior + posterior) / 2;
    const center = addScaled(section.center, section.anterior, anterior - radius);
    const offsets = lateral > radius + 2 ? [radius - lateral, 0, lateral - radius] : [0];
    return offsets.map((offset) => ({ center: addScaled(center, section.lateral, offset), radius }));
  });
}

/** A wider gap, in centimetres, may be reported as infinite. */
const MAX_EXACT_GAP = 2;

/** Returns a predicate that is false only for spheres further than `MAX_EXACT_GAP` from all of `spheres`. */
function createProximityTest(spheres: Sphere[]): (sphere: Sphere) => boolean {
  const measureBound = (axis: 0 | 1 | 2, sign: number) =>
    spheres.reduce((bound, { center, radius }) => Math.max(bound, sign * center[axis] + radius), -Infinity) +
    MAX_EXACT_GAP;
  const [minX, minY, minZ] = [-measureBound(0, -1), -measureBound(1, -1), -measureBound(2, -1)];
  const [maxX, maxY, maxZ] = [measureBound(0, 1), measureBound(1, 1), measureBound(2, 1)];
  return ({ center, radius }) =>
    center[0] + radius > minX &&
    center[0] - radius < maxX &&
    center[1] + radius > minY &&
    center[1] - radius < maxY &&
    center[2] + radius > minZ &&
    center[2] - radius < maxZ;
}

/** Returns a function that approximates the gap between a sphere and `volume`; it is negative for an overlap. */
export function createGapFunction(volume: Volume): (sphere: Sphere) => number {
  const rings = volume.profile.meshStations.map((station) => {
    const { center, axis, anterior, lateral } = volume.getSection(station);
    const radii = volume.profile.getRadii(station);
    return { center, axis, anterior, lateral, radii, radius: Math.max(radii[0], radii[1], radii[2], radii[3]) };
  });
  const isNear = createProximityTest(rings);
  return (sphere) => {
    if (!isNear(sphere)) return Infinity;
    const { center, radius } = sphere;
    // The surface profile in the half-plane through `center`, with `center` as the origin.
    const outline = rings.map((ring) => {
      const offset = subtractVectors(center, ring.center);
      const sagittal = dotVectors(offset, ring.anterior) || 1e-6;
      const frontal = dotVectors(offset, ring.lateral);
      const relative = Math.hypot(
        sagittal / ring.radii[sagittal > 0 ? 0 : 1],
        frontal / ring.radii[frontal > 0 ? 2 : 3],
      );
      return { axial: dotVectors(offset, ring.axis), radial: Math.hypot(sagittal, frontal) * (1 - 1 / relative) };
    });
    let distance = Infinity;
    let isInside = false;
    for (let index = 1; index < outline.length; index++) {
      const from = getItem(outline, index - 1);
      const to = getItem(outline, index);
      const axialStep = to.axial - from.axial;
      const radialStep = to.radial - from.radial;
      const nearest = clamp(
        -(from.axial * axialStep + from.radial * radialStep) / (axialStep ** 2 + radialStep ** 2 || 1),
        0,
        1,
      );
      distance = Math.min(distance, Math.hypot(from.axial + axialStep * nearest, from.radial + radialStep * nearest));
      isInside ||= from.axial >= 0 && to.axial < 0 && lerp(from.radial, to.radial, -from.axial / axialStep) < 0;
    }
    return (isInside ? -distance : distance) - radius;
  };
}

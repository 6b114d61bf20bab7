import { clamp } from 'es-toolkit/math';

import { encloseSpheres, isNearBox, type BoundingBox } from '../geometry/bounding-box';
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

export interface Collider {
  /** `measureGap` is infinite outside this box. */
  bounds: BoundingBox;
  /** Approximates the gap between a sphere and the volume; it is negative for an overlap. */
  measureGap: (sphere: Sphere) => number;
}

export function createCollider(volume: Volume): Collider {
  const rings = volume.profile.meshStations.map((station) => {
    const { center, axis, anterior, lateral } = volume.getSection(station);
    const radii = volume.profile.getRadii(station);
    return { center, axis, anterior, lateral, radii, radius: Math.max(radii[0], radii[1], radii[2], radii[3]) };
  });
  const bounds = encloseSpheres(rings, MAX_EXACT_GAP);
  const measureGap = ({ center, radius }: Sphere): number => {
    if (!isNearBox(bounds, center, center, radius)) return Infinity;
    // Follows the surface profile in the half-plane through `center`, with `center` as the origin.
    let [previousAxial, previousRadial, squaredDistance, isInside] = [NaN, NaN, Infinity, false];
    for (const ring of rings) {
      const offset = subtractVectors(center, ring.center);
      const sagittal = dotVectors(offset, ring.anterior) || 1e-6;
      const frontal = dotVectors(offset, ring.lateral);
      const relative = Math.sqrt(
        (sagittal / ring.radii[sagittal > 0 ? 0 : 1]) ** 2 + (frontal / ring.radii[frontal > 0 ? 2 : 3]) ** 2,
      );
      const axial = dotVectors(offset, ring.axis);
      const radial = Math.sqrt(sagittal ** 2 + frontal ** 2) * (1 - 1 / relative);
      if (ring !== rings[0]) {
        const axialStep = previousAxial - axial;
        const radialStep = previousRadial - radial;
        const nearest = clamp(
          -(axial * axialStep + radial * radialStep) / (axialStep ** 2 + radialStep ** 2 || 1),
          0,
          1,
        );
        squaredDistance = Math.min(
          squaredDistance,
          (axial + axialStep * nearest) ** 2 + (radial + radialStep * nearest) ** 2,
        );
        isInside ||= previousAxial >= 0 && axial < 0 && lerp(radial, previousRadial, -axial / axialStep) < 0;
      }
      previousAxial = axial;
      previousRadial = radial;
    }
    return Math.sqrt(squaredDistance) * (isInside ? -1 : 1) - radius;
  };
  return { bounds, measureGap };
}

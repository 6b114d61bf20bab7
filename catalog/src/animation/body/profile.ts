import { memoize } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';

import { getItem, sampleRange, sinDegrees } from '../geometry/scalar';
import { evaluateTrack } from '../motion/track';

/** A station along the bone and its radii. An omitted radius repeats the previous one. */
export type Ring = readonly [station: number, anterior: number, posterior?: number, lateral?: number, medial?: number];

type Radii = readonly [anterior: number, posterior: number, lateral: number, medial: number];

interface ProfileOptions {
  rings: readonly Ring[];
  /** Stations of the outline's vertices. The first and last bound the volume. */
  stations: readonly number[];
  /** Lengths of the ellipsoidal end caps; 0 leaves an open end, such as a hem. */
  caps: readonly [start: number, end: number];
  inflation?: number;
}

/** The radii of a volume along its bone. */
export interface Profile extends Pick<ProfileOptions, 'stations' | 'caps'> {
  meshStations: number[];
  getRadii(station: number): Radii;
}

const CAP_LATITUDES = [25, 50, 72, 90];
const MESH_SPACING = 4.5;

export function createProfile({ rings, stations, caps, inflation = 0 }: ProfileOptions): Profile {
  const first = getItem(stations, 0);
  const last = getItem(stations, -1);
  const fullRings = rings.map(([station, anterior, posterior = anterior, lateral = posterior, medial = lateral]) => ({
    station,
    radii: [anterior, posterior, lateral, medial] as const,
  }));
  const computeRadii = (station: number): Radii => {
    const ringStation = clamp(station, first, last);
    const capLength = caps[station < first ? 0 : 1];
    const capFraction = capLength === 0 ? 0 : (station - ringStation) / capLength;
    const capScale = Math.sqrt(Math.max(1e-4, 1 - capFraction ** 2));
    const computeRadius = (index: 0 | 1 | 2 | 3): number => {
      const track = Object.fromEntries(fullRings.map((ring) => [ring.station, ring.radii[index]]));
      return (evaluateTrack(track, ringStation) + inflation) * capScale;
    };
    return [computeRadius(0), computeRadius(1), computeRadius(2), computeRadius(3)];
  };
  const listCapOffsets = (length: number) =>
    length > 0 ? CAP_LATITUDES.map((angle) => length * sinDegrees(angle)) : [];
  const innerStations = stations.slice(1).flatMap((station, index) => {
    const previous = getItem(stations, index);
    return sampleRange(previous, station, Math.max(1, Math.round((station - previous) / MESH_SPACING)) + 1).slice(1);
  });
  const getCachedRadii = memoize((tenths: number) => computeRadii(tenths / 10));
  return {
    stations,
    caps,
    meshStations: [
      ...listCapOffsets(caps[0])
        .map((offset) => first - offset)
        .reverse(),
      first,
      ...innerStations,
      ...listCapOffsets(caps[1]).map((offset) => last + offset),
    ],
    getRadii: (station) => getCachedRadii(Math.round(station * 10)),
  };
}

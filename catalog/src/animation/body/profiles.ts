import { createProfile, type Ring } from './profile';

const THIGH_RINGS: Ring[] = [
  [0, 8.4, 9, 8.2, 7.6],
  [10, 9.6, 8.9, 8.9, 8.2],
  [20, 9.5, 8.2, 8.6, 7.4],
  [30, 7.9, 6.7, 7.1, 6.6],
  [38, 6.3, 5.6, 5.8, 6],
  [43.5, 5.3],
];

export const PROFILES = {
  thigh: createProfile({ rings: THIGH_RINGS, stations: [0, 18, 32, 43.5], caps: [7, 5.3] }),
  shorts: createProfile({ rings: THIGH_RINGS, stations: [0, 10, 21], caps: [8.5, 0], inflation: 0.5 }),
  shank: createProfile({
    rings: [
      [0, 5.3],
      [6, 5, 6.4, 5.8],
      [14, 4.8, 8, 6.6],
      [22, 4.3, 6.8, 5.6],
      [32, 3.5, 4, 3.7],
      [43, 3.1],
    ],
    stations: [0, 14, 31, 43],
    caps: [5.3, 2.5],
  }),
  upperArm: createProfile({
    rings: [
      [0, 6.3, 6.3, 6.4, 5.6],
      [5, 6.7, 6.7, 7, 5.6],
      [12, 5.9, 6.4, 5.6],
      [19, 6.4, 5.9, 5.4],
      [26, 5, 4.6, 4.5],
      [31, 4],
    ],
    stations: [0, 5, 12, 20, 31],
    caps: [6, 4],
  }),
  forearm: createProfile({
    rings: [
      [0, 4],
      [7, 5, 4.6, 5, 4.6],
      [15, 4],
      [24, 2.8],
      [27, 2.6],
    ],
    stations: [0, 7, 18, 27],
    caps: [4, 2.5],
  }),
  fist: createProfile({
    rings: [
      [0, 2.7],
      [4, 5.3, 4, 3, 3.9],
      [8, 4.7, 4.4, 3.7, 4.1],
    ],
    stations: [0, 4, 8],
    caps: [1, 3.1],
  }),
  openHand: createProfile({
    rings: [
      [0, 2.7, 2.7, 2.6],
      [5.5, 5.6, 4.2, 1.5, 2.6],
      [10, 4.2, 4.2, 0.7, 2.4],
      [15, 3.2, 3, 0.2, 2.2],
    ],
    stations: [0, 5.5, 10, 15],
    caps: [2.5, 2.8],
  }),
  pelvis: createProfile({
    rings: [
      [-2, 8.8, 12.4, 17],
      [4, 9.6, 12.5, 16.7],
      [13, 8.6, 9.6, 13.6],
    ],
    stations: [-2, 4, 13],
    caps: [9, 2],
  }),
  torso: createProfile({
    rings: [
      [9, 10.1, 11.7, 16.2],
      [18, 9.9, 9.8, 14.8],
      [27, 10.9, 10.3, 16.2],
      [37, 13.2, 11.3, 18.6],
      [44, 12.6, 11.4, 19.2],
      [50, 9, 10.3, 19.4],
      [54, 5.4, 8.6, 15.5],
      [56.3, 3.6, 7.2, 9.8],
    ],
    stations: [9, 19, 30, 40, 50, 54, 56.3],
    caps: [0, 0],
  }),
  neck: createProfile({
    rings: [
      [2, 5.4, 6.4, 10.6],
      [6.5, 5, 5.5, 5.8],
      [12, 5.2],
    ],
    stations: [2, 6.5, 12],
    caps: [1, 2],
  }),
  head: createProfile({
    rings: [
      [-2, 9.5, 8.5, 7.3],
      [3, 9.5, 10, 7.8],
    ],
    stations: [-2, 3],
    caps: [9, 9.5],
  }),
  /** Stations run along the sole, and the anterior radius is the height of the upper. */
  shoe: createProfile({
    rings: [
      [-4, 8.2, 0.3, 3.9],
      [2, 8.6, 0.3, 4.5],
      [8, 5.8, 0.3, 4.8],
      [13, 4.4, 0.3, 5.1],
      [17.5, 3.6, 0.3, 4.3],
    ],
    stations: [-4, 2, 8, 13, 17.5],
    caps: [3.05, 3.4],
  }),
};

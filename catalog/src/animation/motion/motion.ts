import type { Track, VectorTrack } from './track';

/** Positions the pelvis. */
export type Root =
  /** Standing on `legs`: the shank's forward and the thigh's backward angle from vertical. Their sum is knee flexion. */
  | { shank: Track; thigh: Track; pelvisZ?: Track }
  /** The midpoint of the hip joints. */
  | { pelvis: VectorTrack }
  /** The midpoint of the shoulder joints. */
  | { shoulders: VectorTrack }
  /** Straight legs that pivot on the feet and follow the trunk. */
  | { pivot: 'feet'; hipFlexion?: Track }
  /** Thighs that pivot on the midpoint of the knee joints and follow the trunk. */
  | { knees: VectorTrack; hipFlexion?: Track };

/** Forward tilt of the pelvis and trunk: 0 upright, 90 prone, -90 supine. The other forms solve for the angle. */
export type Lean =
  | Track
  /** Keeps the grip over mid-foot. */
  | 'balance'
  | { shoulderX: Track }
  | { gripX: Track }
  | { shoulderHeight: Track; facing: 'down' | 'up' };

interface LegTarget {
  toeOut?: Track;
  /** Outward angle of the knee about the hip-ankle line. Defaults to `toeOut`. */
  kneeOut?: Track;
}

/** A foot on a horizontal surface. `sole` is the surface point under the ankle of the flat foot. */
export interface PlantedLeg extends LegTarget {
  sole: VectorTrack;
  /** Pivots on the ball of the foot; negative drops the heel off a step. */
  heelRaise?: Track;
  /** Pivots on the heel. */
  toeRaise?: Track;
}

export interface ReachingLeg extends LegTarget {
  ankle: VectorTrack;
  /** World angle of the sole: 0 flat, 90 toes up, -90 toes down. Without it the foot follows the shank. */
  footPitch?: Track;
  /** With `footPitch`, pivots on the ball of the foot. */
  plantarFlexion?: Track;
}

/** Joint angles relative to the pelvis. */
export interface AngledLeg {
  hip: Track;
  knee: Track;
  abduction?: Track;
  /** External rotation of the thigh. */
  rotation?: Track;
  plantarFlexion?: Track;
}

export type LegMotion = PlantedLeg | ReachingLeg | AngledLeg;

interface ArmOptions {
  /** Forward shift of the shoulder, in centimetres. */
  protraction?: Track;
  /** Upward shift of the shoulder, in centimetres. */
  shrug?: Track;
  /** The shoulder blade stays set, and does not follow an arm that rises overhead. */
  isShoulderFixed?: boolean;
  /** Forearm rotation: 0 neutral, 90 underhand, -90 overhand. */
  supination?: Track;
  /** Direction of the thumb end of a held handle, in chest axes. Replaces `supination`. */
  thumb?: 'inward' | 'outward' | VectorTrack;
  isHandOpen?: boolean;
}

export interface ElbowOptions {
  /** Outward angle of the elbow about the shoulder-hand line: 0 tucked, 90 flared. Defaults to 15. */
  elbowOut?: Track;
  /** Direction in which the elbow points, in chest axes. `belowGrip` keeps the forearm nearest to vertical. */
  pole?: VectorTrack | 'belowGrip';
  /** A world position that the elbow gets as close to as it can. */
  elbowToward?: VectorTrack;
}

export interface GrippingArm extends ArmOptions, ElbowOptions {
  grip: VectorTrack;
  /** `shoulders` has world axes and its origin between the shoulders; `chest` and `pelvis` also rotate with the body. */
  space: 'world' | 'shoulders' | 'chest' | 'pelvis';
  /** Corrects the target's distance, but not the grip width, so that the arm is straight at that point. */
  straight?: 'start' | 'end' | 'always';
  /** Bends an overhand grip further in the direction of elbow flexion, as under a bar on the shoulders. */
  wristExtension?: Track;
}

/** A straight arm that hangs to a world x and z. */
export interface HangingArm extends ArmOptions, ElbowOptions {
  hang: readonly [x: Track, z: Track];
}

/** A flat hand on a horizontal surface. `palm` is the surface point under the wrist. */
export interface SupportingArm extends ArmOptions, ElbowOptions {
  palm: VectorTrack;
  /** Outward angle of the fingers from +x. */
  fingersOut?: Track;
  /** The surface is a wall in front of the athlete, and the fingers point up. */
  isOnWall?: boolean;
}

/** Joint angles relative to the chest. */
export interface AngledArm extends ArmOptions {
  /** 0 at the side, 90 horizontal, 180 overhead; negative is behind the body. */
  elevation: Track;
  /** Direction of the elevation: 0 forward, 90 sideways. */
  plane?: Track;
  /** Additional outward angle, which keeps the arm clear of the body. */
  abduction?: Track;
  /** External rotation of the upper arm. */
  rotation?: Track;
  elbow: Track;
  wristFlexion?: Track;
  /** `shoulders` measures the angles from the vertical, whatever the trunk does. */
  space?: 'chest' | 'shoulders';
}

/** The direction of each bone, of any length. The two must never be parallel, as they define the elbow's hinge. */
export interface DirectedArm extends ArmOptions {
  upperArm: VectorTrack;
  forearm: VectorTrack;
  /** `shoulders` has world axes. Defaults to `chest`. */
  space?: 'chest' | 'shoulders';
}

export type ArmMotion = GrippingArm | HangingArm | SupportingArm | AngledArm | DirectedArm;

/** The movement of the body, in centimetres and degrees. */
export interface Motion {
  root: Root;
  lean?: Lean;
  /** Tilt of the whole body to its right; ±90 is side-lying. */
  roll?: Track;
  /** Rotation of the whole body to its right, about the vertical. */
  turn?: Track;
  /** Positive values bend forward, rotate right and bend right. */
  spine?: { flexion?: Track; rotation?: Track; sideBend?: Track };
  /** Neck flexion; negative looks up. */
  neck?: Track;
  /** The right leg, mirrored for the left unless `leftLeg` is given. */
  legs: LegMotion;
  /** Not mirrored: the left side has negative z. */
  leftLeg?: LegMotion;
  arms: ArmMotion;
  leftArm?: ArmMotion;
  /** For the `cyclic` tempo: the fraction of a cycle by which the left limbs are offset. */
  leftPhase?: number;
}

export const FRAMES_PER_SECOND = 60;

/**
 * Frame count of each phase of one animation loop, by tempo. The four phases are: move from the start pose to the end
 * pose, stay there, move back, stay. `alternating` and `cyclic` have two phases, one per side or half cycle.
 * `sequence` has four phases, and returns by another path than it went. `long_sequence` moves in all four.
 */
export const PHASE_FRAME_COUNTS = {
  eccentric_first: [120, 18, 72, 18],
  concentric_first: [72, 18, 120, 18],
  hold: [72, 240, 72, 24],
  alternating: [150, 150],
  cyclic: [42, 42],
  sequence: [96, 24, 96, 24],
  long_sequence: [80, 64, 80, 96],
} as const;

export type Tempo = keyof typeof PHASE_FRAME_COUNTS;

/** Whether a pose describes the whole loop, which then plays at a constant rate and never in reverse. */
export const isPeriodicTempo = (tempo: Tempo): boolean => ['cyclic', 'sequence', 'long_sequence'].includes(tempo);

export function countLoopFrames(tempo: Tempo): number {
  return PHASE_FRAME_COUNTS[tempo].reduce<number>((total, frameCount) => total + frameCount, 0);
}

/** A bundled file, as Metro's `require` returns it. */
export type AssetModule = number;

/** The generated files of one catalog exercise. Animations are `.lottie` archives. */
export interface ExerciseAssets {
  thumbnail: AssetModule;
  animation: AssetModule;
  secondAngleAnimation?: AssetModule;
  /** Shows the first of the exercise's `mistakes`. */
  mistakeAnimation?: AssetModule;
}

/** Development-mode warnings of React DOM about native props that the body map's SVG paths pass through. */
export const LIBRARY_WARNING_PATTERNS = [
  /Unknown event handler property.*on(StartShouldSet)?Responder/s,
  /for a non-boolean attribute.*accessible/s,
];

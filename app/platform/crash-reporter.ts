export interface CrashReporter {
  /** Reports a handled error. Unhandled errors are reported without a call. */
  captureError(error: unknown): void;
}

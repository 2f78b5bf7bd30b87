export interface CrashReporter {
  /**
   * Records the error's type and stack frames, never its message, which can quote a field value.
   * `operation` is a constant such as `autosave`.
   */
  reportError(error: unknown, operation: string): void;
}

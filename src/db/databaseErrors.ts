const SQLITE_REASON_PATTERN =
  /disk is full|disk I\/O error|database is locked|not a database|malformed|syntax error|no such \w+|[A-Z]+ constraint failed/;

/**
 * A failed statement. The driver's own error is left out, because its message can quote a bound
 * value and error messages reach crash reports.
 */
export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';

  constructor(statement: string, driverError: unknown) {
    const [reason = 'unknown'] = SQLITE_REASON_PATTERN.exec(String(driverError)) ?? [];
    super(`SQL statement failed: reason=${reason}, statement=${statement.replace(/\s+/g, ' ')}`);
  }
}

/** The database was written by a later release, whose format this one could damage. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(version: number, supportedVersion: number) {
    super(`Database format is too new: version=${version}, supportedVersion=${supportedVersion}`);
  }
}

/** Data on the device or in iCloud cannot be used. `reason` is "corrupt", "readFailed" or "newerVersion". */
export class StoredDataError extends Error {
  constructor(reason, message, cause) {
    super(message);
    this.name = "StoredDataError";
    this.reason = reason;
    this.cause = cause;
  }
}

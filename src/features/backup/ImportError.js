/** A file that is refused as a whole. reason selects the text under backup.errors, and details fills it in. */
export class ImportError extends Error {
  constructor(reason, details = {}) {
    super(`Import refused with reason ${reason} and details ${JSON.stringify(details)}`);
    this.name = "ImportError";
    this.reason = reason;
    this.details = details;
  }
}

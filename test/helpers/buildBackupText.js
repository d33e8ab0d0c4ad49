const TIMESTAMP = "2025-02-01T12:00:00Z";

/** Returns a version 1 backup with no optional field. Each of visits overrides a valid default visit. */
export function buildBackupText({ visits = [], photos = [], ...overrides } = {}) {
  const defaults = { date: "2024-05-18", note: "", source: "manual", createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return JSON.stringify({
    version: 1,
    exportedAt: TIMESTAMP,
    visits: visits.map((visit) => ({ ...defaults, deleted: false, ...visit })),
    photos,
    ...overrides,
  });
}

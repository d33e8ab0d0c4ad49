import { createHash } from "node:crypto";

export function calculateSha256(content) {
  return createHash("sha256").update(content).digest("hex");
}

/** Records each snapshot in `snapshots`. The first `failureCount` updates reject. */
export function createFakeWidget({ failureCount = 0 } = {}) {
  const snapshots = [];
  let updateCount = 0;
  return {
    snapshots,

    async updateSnapshot(snapshot) {
      updateCount += 1;
      if (updateCount <= failureCount) {
        throw new Error("The widget's app group is unavailable.");
      }
      snapshots.push(snapshot);
    },
  };
}

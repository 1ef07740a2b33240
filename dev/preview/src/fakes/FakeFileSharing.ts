export function createFakeFileSharing() {
  return { shareFile: async () => {} };
}

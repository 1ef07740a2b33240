export function createBrowserFileSharing() {
  return { shareFile: async () => {} };
}

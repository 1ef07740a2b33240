export interface BackgroundTask {
  /** Runs `task` about hourly. Call it while the bundle loads, so that a headless start finds it. */
  register(task: () => Promise<void>): void;
}

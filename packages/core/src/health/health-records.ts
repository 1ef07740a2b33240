/** In epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface HealthSample {
  instantMs: number;
  value: number;
}

/** Records as the health store holds them: unordered, and possibly from several sources. */
export interface HealthRecords {
  /** Time spent asleep. Intervals can overlap. */
  sleep: TimeInterval[];
  hrvMs: HealthSample[];
  restingHr: HealthSample[];
}

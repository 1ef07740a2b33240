export type HealthSource = object;

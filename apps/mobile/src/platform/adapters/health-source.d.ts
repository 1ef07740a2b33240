import type { HealthSource } from '../health-source';

export declare const healthSource: HealthSource;

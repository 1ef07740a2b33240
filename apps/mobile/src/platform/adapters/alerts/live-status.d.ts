import type { LiveStatus } from '../../live-status';

export declare const liveStatus: LiveStatus;

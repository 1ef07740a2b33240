/** Sheets slide in and rings fill within this time, easing out. */
export const ENTRANCE_DURATION_MS = 320;

export type ImageCapture = object;

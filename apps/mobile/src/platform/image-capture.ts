import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

export type ViewRef = RefObject<ViewInstance | null>;

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /** Draws the mounted view into a temporary PNG of `size` and resolves to its URI. */
  capturePng(viewRef: ViewRef, size: PixelSize): Promise<string>;
}

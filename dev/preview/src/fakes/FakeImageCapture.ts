import type { ImageCapture, PixelSize } from '@catkin/mobile/src/platform/image-capture';
import { createStore } from 'zustand/vanilla';

export function createFakeImageCapture() {
  const state = createStore(() => ({ isFailing: false, capturedSizes: [] as PixelSize[] }));
  const imageCapture: ImageCapture = {
    capturePng(_viewRef, size) {
      const { isFailing, capturedSizes } = state.getState();
      if (isFailing) return Promise.reject(new Error('the fake image capture is set to fail'));
      state.setState({ capturedSizes: [...capturedSizes, size] });
      return Promise.resolve('file:///cache/capture.png');
    },
  };
  return { ...imageCapture, state };
}

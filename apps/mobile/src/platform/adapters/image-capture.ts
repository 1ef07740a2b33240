import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '../image-capture';

export const imageCapture: ImageCapture = {
  async capturePng(viewRef, { width, height }) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // It returns a path on iOS and a URI on Android.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },
};

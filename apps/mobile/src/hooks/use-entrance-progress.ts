import { useEffect, useState } from 'react';
import { AccessibilityInfo, Easing } from 'react-native';

import { ENTRANCE_DURATION_MS } from '../constants/motion';

const easeOut = Easing.out((fraction) => Easing.cubic(fraction));

/** Goes from 0 to 1 once after mount. Jumps to 1 when the phone asks for reduced motion. */
export function useEntranceProgress(isAnimated: boolean): number {
  const [progress, setProgress] = useState(isAnimated ? 0 : 1);

  useEffect(() => {
    if (!isAnimated) return;
    let isMounted = true;

    function advanceProgress(startMs: number, frameMs: number) {
      if (!isMounted) return;
      const elapsed = Math.min((frameMs - startMs) / ENTRANCE_DURATION_MS, 1);
      setProgress(easeOut(elapsed));
      if (elapsed < 1)
        requestAnimationFrame((nextFrameMs) => advanceProgress(startMs, nextFrameMs));
    }

    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) setProgress(1);
      else requestAnimationFrame((frameMs) => advanceProgress(frameMs, frameMs));
    });
    return () => {
      isMounted = false;
    };
  }, [isAnimated]);

  return progress;
}

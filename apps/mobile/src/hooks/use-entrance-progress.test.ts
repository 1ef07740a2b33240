import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useEntranceProgress } from './use-entrance-progress';

async function renderProgress(isReduced: boolean) {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  const { result } = await renderHook(() => useEntranceProgress(true));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('with reduced motion the progress jumps to 1', async () => {
  expect((await renderProgress(true)).current).toBe(1);
});

test('otherwise the progress passes through values between 0 and 1', async () => {
  const { current } = await renderProgress(false);

  expect(current).toBeGreaterThan(0);
  expect(current).toBeLessThan(1);
});

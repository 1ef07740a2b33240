import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageCapture } from './image-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const SIZE = { width: 1080, height: 1350 };
const IS_IOS = Platform.OS === 'ios';

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue(IS_IOS ? '/tmp/card.png' : 'file:///tmp/card.png');
});

test('capturePng passes the size in points on iOS and in pixels on Android', async () => {
  await imageCapture.capturePng({ current: null }, SIZE);

  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject(
    IS_IOS ? { width: 360, height: 450 } : SIZE,
  );
});

test('capturePng resolves to a file URI', async () => {
  expect(await imageCapture.capturePng({ current: null }, SIZE)).toBe('file:///tmp/card.png');
});

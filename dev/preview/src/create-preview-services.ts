import { openSqlite } from '@catkin/mobile/src/platform/adapters/sqlite';
import type { Services } from '@catkin/mobile/src/platform/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPreviewApi } from './create-preview-api';
import type { Fakes } from './fakes/create-fakes';
import { createBrowserFileSharing } from './browser/browser-file-sharing';
import { createBrowserImageCapture } from './browser/browser-image-capture';

/** The real API client and storage, with a fake for everything that needs a phone. */
export function createPreviewServices(fakes: Fakes): Services {
  return {
    ...fakes,
    api: createPreviewApi(fakes.network),
    files: createBrowserFileSharing(),
    imageCapture: createBrowserImageCapture(),
    keyValueStorage: AsyncStorage,
    openSqlite: () => fakes.disk.guardConnection(openSqlite),
  };
}

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileSharing } from './file-sharing';

test("deletion removes iOS's copy of a picked file, and never Android's original", async () => {
  const file = new File(Paths.document, 'backup.json');
  await file.write('{}');
  File.pickFileAsync = jest.fn().mockResolvedValue({ result: file, canceled: false });

  const picked = await fileSharing.pickFile();
  expect(await picked?.readBytes()).toHaveLength(2);
  await fileSharing.deleteSharedFiles();

  expect(file.exists).toBe(Platform.OS === 'android');
});

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '../file-sharing';

/** In points. Only iOS reads these; Android reads the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** In the cache, which cloud backup skips. Files stay, since a receiving app can read them late. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function prepareSharedFile(name: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

const shareFile: FileSharing['shareFile'] = async ({ uri, name, mimeType }) => {
  const file = prepareSharedFile(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType });
};

export const fileSharing: FileSharing = {
  shareFile,
  async shareText({ text, name, mimeType }) {
    const file = prepareSharedFile(name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ html, name }) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    await shareFile({ uri, name, mimeType: 'application/pdf' });
  },
  async pickFile() {
    // No MIME filter: mail and cloud apps often hand a JSON file over under another type.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) return null;
    // iOS returns a copy, which `deleteSharedFiles` must find. Android returns the user's own file.
    if (Platform.OS === 'ios') await file.move(prepareSharedFile('picked'), { overwrite: true });
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

import type { FileSharing } from '@catkin/mobile/src/platform/file-sharing';
import { createStore } from 'zustand/vanilla';

interface SharedFile {
  name: string;
  mimeType: string;
  /** Set by `shareFile`. */
  uri?: string;
  /** Set by `shareText`, and to the HTML source by `sharePdf`. */
  text?: string;
}

interface FakeFileSharingState {
  sharedFiles: SharedFile[];
  /** The content of the file that `pickFile` returns. Null cancels the picker. */
  pickedText: string | null;
}

export function createFakeFileSharing() {
  const state = createStore<FakeFileSharingState>(() => ({ sharedFiles: [], pickedText: null }));

  async function recordFile(file: SharedFile): Promise<void> {
    state.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  }

  const sharing: FileSharing = {
    shareFile: recordFile,
    shareText: recordFile,
    sharePdf: ({ html, name }) => recordFile({ name, mimeType: 'application/pdf', text: html }),
    async pickFile() {
      const { pickedText } = state.getState();
      if (pickedText === null) return null;
      const bytes = new TextEncoder().encode(pickedText);
      return { sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    deleteSharedFiles: async () => state.setState({ sharedFiles: [] }),
  };
  return { ...sharing, state };
}

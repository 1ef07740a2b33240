import type { FileSharing, PickedFile } from '@catkin/mobile/src/platform/file-sharing';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    });
    input.click();
  });
}

/** Downloads stand in for the share sheet, and the browser's file chooser for the phone's. */
export function createBrowserFileSharing(): FileSharing {
  const objectUrls: string[] = [];

  const shareFile: FileSharing['shareFile'] = async ({ uri, name }) => {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  };

  const shareText: FileSharing['shareText'] = ({ text, name, mimeType }) => {
    const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(uri);
    return shareFile({ uri, name, mimeType });
  };

  return {
    shareFile,
    shareText,
    // A page cannot print to a file, so this downloads the HTML that the phone prints.
    sharePdf: ({ html, name }) =>
      shareText({ text: html, name: `${name}.html`, mimeType: 'text/html' }),
    pickFile,
    deleteSharedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}

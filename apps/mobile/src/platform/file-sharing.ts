export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Each `share…` method resolves when the share sheet closes, whether or not the user shared. */
export interface FileSharing {
  /** Opens the share sheet for a file that already exists at `uri`, and takes ownership of it. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
  shareText(file: { text: string; name: string; mimeType: string }): Promise<void>;
  /** Prints `html` to a PDF of US Letter pages. */
  sharePdf(file: { html: string; name: string }): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own copies of shared and picked files. */
  deleteSharedFiles(): Promise<void>;
}

export interface FileSharing {
  /** Opens the share sheet for a file that already exists at `uri`. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}

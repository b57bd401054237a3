export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The file stays on the device, because the receiving app may read it after this resolves. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the files that `shareJsonFile` has left. */
  eraseSharedFiles(): Promise<void>;
}

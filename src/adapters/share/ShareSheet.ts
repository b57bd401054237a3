export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

export interface SharingService {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareFile(uri: string): Promise<void>;
}

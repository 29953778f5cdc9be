export interface MailService {
  /** Whether the system mail composer has an account to send from. */
  isAvailable(): Promise<boolean>;
  /** Opens a `mailto:` URL. Rejects if no app opens it. */
  openUrl(url: string): Promise<void>;
  /** Rejects if `text` did not reach the clipboard. */
  copyText(text: string): Promise<void>;
}

export interface LinkOpener {
  /** Opens an https URL in the browser. Rejects if no app opens it. */
  open(url: string): Promise<void>;
}

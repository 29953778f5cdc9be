export interface SystemSettings {
  /** Opens this app's page in the Settings app. */
  open(): Promise<void>;
}

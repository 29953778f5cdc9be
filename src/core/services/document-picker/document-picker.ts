export interface PickedDocument {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to undefined if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}

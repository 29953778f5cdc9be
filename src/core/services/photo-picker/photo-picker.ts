export interface PhotoPicker {
  /**
   * Lets the user choose one photo. Resolves to the URI of a temporary, downscaled JPEG with no
   * metadata, which the caller deletes, or to undefined if the user cancels.
   */
  pickPhoto(): Promise<string | undefined>;
}

export interface PhotoPicker {
  /**
   * Opens the photo library and resolves with the paths of at most `selectionLimit` temporary
   * copies, which the caller must remove. The list is empty if the user cancels.
   */
  pickPhotos(selectionLimit: number): Promise<string[] | 'denied'>;
}

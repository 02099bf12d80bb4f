/** A rectangle in window coordinates, at which an iPad's popover points. */
export type ShareAnchor = { x: number; y: number; width: number; height: number };

export type ShareSheet = {
  /**
   * Opens the system share sheet for a `file://` URI that ends in `.png`. Resolves when the sheet
   * closes, whether the image was sent or not. A call while the sheet is open opens nothing.
   */
  sharePng(fileUri: string, anchor?: ShareAnchor): Promise<void>;
};

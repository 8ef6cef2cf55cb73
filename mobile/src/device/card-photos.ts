export interface CardPhotos {
  /** Keeps a smaller copy without EXIF, removes the original, and gives the copy's file name. */
  keep: (originalUri: string) => Promise<string>;
  /** Store the name, never this URI: iOS moves the folder when the app updates. */
  uri: (fileName: string) => string;
  remove: (fileName: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

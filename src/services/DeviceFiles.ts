export type FileSource = { uri: string; name: string; mime: string };

type UploadFields = Record<string, string | null>;

/** The options that make an API call send a local file as the multipart field `file`. */
export type Upload<Fields = unknown> = {
  body: Fields & { file: Blob };
  bodySerializer?: () => FormData;
};

/**
 * The app's private files, and the ways in which files enter and leave the device. A `path` is
 * relative, because iOS moves the app's directory on each update.
 */
export type DeviceFiles = {
  getSize(uri: string): Promise<number>;
  /** Moves a file out of a picker's cache, which the system may empty at any time. */
  store(uri: string, path: string): Promise<void>;
  /** Returns null if nothing is stored at `path`. */
  getUri(path: string): Promise<string | null>;
  remove(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  /** Removes downloaded files and cached images. */
  clearCache(): Promise<void>;
  createUpload<Fields extends UploadFields>(uri: string, fields: Fields): Promise<Upload<Fields>>;
  /** Downloads a file and opens the share sheet. */
  share(file: FileSource): Promise<void>;
  /** Downloads a file to a directory that the user picks. Returns false if the user cancels. */
  save(file: FileSource): Promise<boolean>;
};

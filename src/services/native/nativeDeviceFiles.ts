import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { DeviceFiles, FileSource } from '../DeviceFiles';

declare global {
  interface FormData {
    /** React Native reads the file at `uri` natively, without copying it into JavaScript. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const STORAGE_DIRECTORY = 'unsent';
const DOWNLOAD_DIRECTORY = 'downloads';

export const nativeDeviceFiles: DeviceFiles = {
  async getSize(uri) {
    return new File(uri).size;
  },

  async store(uri, path) {
    const destination = getStoredFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination);
  },

  async getUri(path) {
    const file = getStoredFile(path);
    return file.exists ? file.uri : null;
  },

  async remove(path) {
    deleteIfExists(getStoredFile(path));
  },

  async removeDirectory(path) {
    deleteIfExists(new Directory(Paths.document, STORAGE_DIRECTORY, path));
  },

  async clearCache() {
    deleteIfExists(new Directory(Paths.cache, DOWNLOAD_DIRECTORY));
    await Image.clearDiskCache();
  },

  async createUpload(uri, fields) {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== null) formData.append(name, value);
    }
    // Android requires a type. The server ignores it and inspects the content.
    formData.append('file', { uri, name: 'upload', type: 'application/octet-stream' });
    return { body: { ...fields, file: new File(uri) }, bodySerializer: () => formData };
  },

  async share(source) {
    const file = await downloadFile(source);
    await shareAsync(file.uri, { mimeType: source.mime });
  },

  async save(source) {
    // The picker rejects when the user cancels.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return false;
    const takenNames = directory.list().map((entry) => entry.name);
    const file = await downloadFile({ ...source, name: getUnusedName(source.name, takenNames) });
    await file.move(directory);
    return true;
  },
};

function getStoredFile(path: string): File {
  return new File(Paths.document, STORAGE_DIRECTORY, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function downloadFile({ uri, name }: FileSource): Promise<File> {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY);
  directory.create({ idempotent: true });
  // `new File(directory, name)` leaves "[", "]" and "|" unencoded, which Android rejects in a URI.
  const encodedName = encodeURIComponent(name.replaceAll('/', '_'));
  const destination = new File(`${directory.uri}/${encodedName}`);
  return File.downloadFileAsync(uri, destination, { idempotent: true });
}

/** Returns "map.pdf", or else "map (2).pdf" and so on. */
function getUnusedName(name: string, takenNames: string[]): string {
  let candidate = name;
  for (let copyNumber = 2; takenNames.includes(candidate); copyNumber++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

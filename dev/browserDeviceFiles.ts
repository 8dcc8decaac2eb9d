import { asyncNoop } from 'es-toolkit/function';

import type { DeviceFiles, FileSource } from '@/services/DeviceFiles';

const CACHE_NAME = 'device-files';

/** Keeps files in the browser's Cache Storage. Sharing and saving both download the file. */
export const browserDeviceFiles: DeviceFiles = {
  async getSize(uri) {
    return (await fetchBlob(uri)).size;
  },

  async store(uri, path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(await fetchBlob(uri)));
  },

  async getUri(path) {
    const response = await caches.match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async remove(path) {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },

  async removeDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) => url.includes(`/${path}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  // A page cannot clear the browser's HTTP cache.
  clearCache: asyncNoop,

  async createUpload(uri, fields) {
    return { body: { ...fields, file: await fetchBlob(uri) } };
  },

  share: downloadFile,

  async save(file) {
    await downloadFile(file);
    return true;
  },
};

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`download failed with status ${response.status}`);
  return response.blob();
}

async function downloadFile({ uri, name }: FileSource): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(uri));
  link.download = name;
  link.click();
}

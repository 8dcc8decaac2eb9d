import { randomUUID } from 'expo-crypto';

import type { Account } from '@/account/Account';
import type { Attachment } from '@/api/generated';

const LOCAL_URL_PREFIX = 'local:';

/** A file in the cache of a picker or of the recorder. */
export type PickedFile = { uri: string } & Pick<Attachment, 'kind' | 'name' | 'mime'> &
  Partial<Pick<Attachment, 'width' | 'height' | 'durationMs' | 'waveform'>>;

/** Moves the file to the account's storage, where it stays until it is sent or discarded. */
export async function createLocalAttachment(
  account: Account,
  { uri, ...details }: PickedFile,
): Promise<Attachment> {
  const { deviceFiles } = account.services;
  const id = randomUUID();
  // iOS players detect the format of a local file from its extension.
  const extension = /\.[a-z\d]{1,5}$/i.exec(details.name)?.[0] ?? '';
  const path = `${account.id}/${id}${extension}`;
  const size = await deviceFiles.getSize(uri);
  await deviceFiles.store(uri, path);
  return {
    id,
    url: LOCAL_URL_PREFIX + path,
    size,
    width: null,
    height: null,
    thumbnailUrl: null,
    placeholder: null,
    durationMs: null,
    waveform: null,
    ...details,
  };
}

export function isLocalAttachment({ url }: Attachment): boolean {
  return url.startsWith(LOCAL_URL_PREFIX);
}

export async function getLocalUri({ services }: Account, attachment: Attachment): Promise<string> {
  const uri = await services.deviceFiles.getUri(getLocalPath(attachment));
  if (uri === null) throw new Error(`file of attachment ${attachment.id} is missing`);
  return uri;
}

export function removeLocalAttachment(
  { services }: Account,
  attachment: Attachment,
): Promise<void> {
  return services.deviceFiles.remove(getLocalPath(attachment));
}

function getLocalPath({ url }: Attachment): string {
  return url.slice(LOCAL_URL_PREFIX.length);
}

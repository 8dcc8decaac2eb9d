import { useQuery } from '@tanstack/react-query';

import { type Account, useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import { resolveServerUrl } from '@/account/Server';
import { ApiError } from '@/api/ApiError';
import type { Attachment } from '@/api/generated';

import { getLocalUri, isLocalAttachment } from './localAttachments';

// Half of a signed URL's lifetime.
const URI_REFRESH_INTERVAL_MS = 15 * 60_000;

/** Returns URIs for players, viewers and downloads, which cannot send the access token. */
async function fetchAttachmentUris(
  account: Account,
  scopeId: string,
  attachments: Attachment[],
): Promise<(string | undefined)[]> {
  if (attachments.every(isLocalAttachment)) {
    return Promise.all(attachments.map((attachment) => getLocalUri(account, attachment)));
  }
  const ids = attachments.map(({ id }) => id);
  const { data } = await account.api.getSignedUrls({
    path: { scopeId },
    query: { ids: ids.join() },
  });
  return ids.map((id) => data.urls[id] && resolveServerUrl(account.server, data.urls[id]));
}

export async function fetchAttachmentUri(
  account: Account,
  scopeId: string,
  attachment: Attachment,
): Promise<string> {
  const [uri] = await fetchAttachmentUris(account, scopeId, [attachment]);
  if (!uri)
    throw new ApiError({ code: 'not_found', message: `attachment ${attachment.id} not found` });
  return uri;
}

/** Keeps the URIs of `images` valid. An image that is no longer visible has none. */
export function useImageUris(scopeId: string, images: Attachment[]): (string | undefined)[] {
  const account = useAccount();
  const { data = [] } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['scopes', scopeId, 'imageUris', images.map(({ id }) => id)],
    queryFn: () => fetchAttachmentUris(account, scopeId, images),
    staleTime: URI_REFRESH_INTERVAL_MS,
    refetchInterval: URI_REFRESH_INTERVAL_MS,
  });
  return data;
}

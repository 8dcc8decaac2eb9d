import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

import { type Account, useAccount } from '@/account/Account';
import { resolveServerUrl } from '@/account/Server';
import type { Attachment } from '@/api/generated';
import type { AccessibilityActionProps } from '@/lib/accessibilityActions';
import { useColors } from '@/theme/ThemeContext';

import { getLocalUri, isLocalAttachment } from '../localAttachments';
import type { Size } from './mediaLayout';

type ThumbnailProps = AccessibilityActionProps & {
  attachment: Attachment;
  source: ImageSource | null;
  size: Size;
};

export function Thumbnail({ attachment, source, size, ...actionProps }: ThumbnailProps): ReactNode {
  const { connection } = useAccount();
  const colors = useColors();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => connection.subscribeToConnect(() => setHasFailed(false)), [connection]);
  return (
    <Image
      accessible
      accessibilityLabel={attachment.name}
      {...actionProps}
      source={hasFailed ? null : source}
      placeholder={attachment.placeholder}
      placeholderContentFit="cover"
      cachePolicy="memory-disk"
      onError={() => setHasFailed(true)}
      style={[size, { backgroundColor: colors.surfacePressed }]}
    />
  );
}

/** Returns null until the source is known, and renews its access token on each reconnection. */
export function useThumbnailSource(attachment: Attachment): ImageSource | null {
  const account = useAccount();
  const [source, setSource] = useState<ImageSource | null>(null);
  useEffect(() => {
    function updateSource(): void {
      getThumbnailSource(account, attachment).then(setSource, () => setSource(null));
    }
    updateSource();
    return account.connection.subscribeToConnect(updateSource);
  }, [account, attachment]);
  return source;
}

async function getThumbnailSource(
  account: Account,
  attachment: Attachment,
): Promise<ImageSource | null> {
  if (isLocalAttachment(attachment)) {
    return attachment.kind === 'image' ? { uri: await getLocalUri(account, attachment) } : null;
  }
  if (attachment.thumbnailUrl === null) return null;
  const uri = resolveServerUrl(account.server, attachment.thumbnailUrl);
  // Offline the token cannot be refreshed, and `cacheKey` finds the cached image without it.
  const token = await account.tokens.getAccessToken().catch(() => '');
  return { uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } };
}

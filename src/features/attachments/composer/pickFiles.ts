import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { Services } from '@/services/Services';

import type { PickedFile } from '../localAttachments';
import { offerPermissionSettings } from './offerPermissionSettings';

export type PickerKind = 'library' | 'camera' | 'videoCamera' | 'files';

const BINARY_MIME = 'application/octet-stream';
const IMAGE_MIME_PATTERN = /^image\/(jpeg|png|gif|webp|avif|hei[cf])$/;

/** Opens a system picker. Returns no files if the user cancels or denies the permission. */
export async function pickFiles(
  services: Services,
  pickerKind: PickerKind,
  maxCount: number,
): Promise<PickedFile[]> {
  if (pickerKind === 'files') {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType }) => {
      const mime = mimeType || BINARY_MIME;
      return { uri, name, mime, kind: IMAGE_MIME_PATTERN.test(mime) ? 'image' : 'file' };
    });
  }
  if (pickerKind === 'library') {
    // The system's photo picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(convertMediaAsset);
  }
  if (!(await services.requestCameraPermission()).granted) {
    await offerPermissionSettings('camera');
    return [];
  }
  // Android's camera opens for either photos or video, never both.
  const { assets } = await launchCameraAsync({
    mediaTypes: pickerKind === 'camera' ? 'images' : 'videos',
  });
  return (assets ?? []).map(convertMediaAsset);
}

function convertMediaAsset(asset: ImagePickerAsset): PickedFile {
  const { uri, width, height } = asset;
  const kind = asset.type === 'video' ? 'video' : 'image';
  const name = asset.fileName || `${kind}${uri.slice(uri.lastIndexOf('.'))}`;
  return { uri, kind, name, mime: asset.mimeType ?? BINARY_MIME, width, height };
}

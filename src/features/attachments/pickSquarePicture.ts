import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError } from '@/api/ApiError';
import type { DeviceFiles, Upload } from '@/services/DeviceFiles';

const UPLOAD_WIDTH_PIXELS = 768;

/** Lets the user pick and crop an avatar or icon. Returns null if they cancel. */
export async function pickSquarePicture(deviceFiles: DeviceFiles): Promise<Upload | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  const asset = assets?.[0];
  if (!asset) return null;
  // A reduced copy uploads within the request timeout on a slow connection.
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: UPLOAD_WIDTH_PIXELS })
    .renderAsync()
    .catch(() => {
      throw new ApiError({ code: 'invalid_image', message: 'picked image cannot be decoded' });
    });
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: 0.9 });
  return deviceFiles.createUpload(uri, {});
}

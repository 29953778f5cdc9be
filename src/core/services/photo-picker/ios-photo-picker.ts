import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { PhotoPicker } from './photo-picker';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Encodes the pixels into a new file, which leaves out the location and all other metadata. */
async function encodeJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS)
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

export const iosPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // The system picker runs outside the app, so it needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.at(0);
    if (!asset) return undefined;
    try {
      return await encodeJpeg(asset);
    } finally {
      // `asset.uri` is the picker's copy in the cache directory, and it still holds the location.
      const pickedFile = new File(asset.uri);
      if (pickedFile.exists) pickedFile.delete();
    }
  },
};

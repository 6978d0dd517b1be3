import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';

// Android's cache file, or a file directly in the iOS temporary directory.
const TEMPORARY_FILE_URI = /\/(rn_image_picker_lib_temp_|tmp\/)[^/]+$/;

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  { status: 'picked'; dataUri: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Returns the bytes and not a path, because the system may delete the picker's temporary file. */
  pickPhoto(source: PhotoSource, maxEdgePx: number): Promise<PhotoResult>;
}

/** `uri` is the picker's own copy, which would otherwise outlive a sign-out or account deletion. */
function deleteTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system eventually clears the directory.
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source, maxEdgePx) {
    const options: CameraOptions = {
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
      quality: 0.7,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    };
    const response = await (source === 'camera' ? launchCamera : launchImageLibrary)(options);
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode === 'permission') return { status: 'denied' };
    const asset = response.assets?.[0];
    if (!asset?.base64) return { status: 'failed' };
    if (asset.uri && TEMPORARY_FILE_URI.test(asset.uri)) deleteTemporaryFile(asset.uri);
    return {
      status: 'picked',
      dataUri: `data:${asset.type ?? 'image/jpeg'};base64,${asset.base64}`,
    };
  },
};

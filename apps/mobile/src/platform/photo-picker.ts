import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  { status: 'picked'; dataUri: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Returns the bytes and not a path, because the system may delete the picker's temporary file. */
  pickPhoto(source: PhotoSource, maxEdgePx: number): Promise<PhotoResult>;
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
    return {
      status: 'picked',
      dataUri: `data:${asset.type ?? 'image/jpeg'};base64,${asset.base64}`,
    };
  },
};

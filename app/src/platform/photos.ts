import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import type { Upload } from '#core/contract/types.ts';

export interface PhotoRequest {
  source: 'camera' | 'library';
  most: number;
  longestSide: number;
  /** Of the JPEG, from 0 to 1. */
  quality: number;
}

/** Converts and reduces one chosen picture. */
export type PickedPhoto = () => Promise<Upload>;

/** The picker can return HEIC and keep the place where a photo was taken, so each is drawn afresh. */
async function toJpeg(uri: string, { longestSide, quality }: PhotoRequest): Promise<Upload> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: longestSide,
    maxHeight: longestSide,
  });
  const image = await context.renderAsync();
  const file = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri,
  );
  context.release();
  image.release();
  const bytes = await file.bytes();
  file.delete();
  return { bytes, type: 'image/jpeg' };
}

export async function pickPhotos(request: PhotoRequest): Promise<PickedPhoto[] | 'denied'> {
  const { source, most } = request;
  if (source === 'camera' && !(await Picker.requestCameraPermissionsAsync()).granted)
    return 'denied';
  const { assets } = await (source === 'camera'
    ? Picker.launchCameraAsync({ cameraType: Picker.CameraType.front })
    : Picker.launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));
  return (assets ?? []).map(
    ({ uri }) =>
      () =>
        toJpeg(uri, request),
  );
}

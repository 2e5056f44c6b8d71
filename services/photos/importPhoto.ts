import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { UserError } from '@/utils/errors';
import { newId } from '../storage/vault';
import { discardTemporary, movePhotoIn } from './folder';

export type PhotoSource = 'camera' | 'gallery';

class AccessDenied extends UserError {
  constructor(source: PhotoSource) {
    super(
      `${source === 'camera' ? 'Camera' : 'Photo'} access is off. To turn it on, open your phone’s Settings, find Fishing Assistant and allow ${source === 'camera' ? 'Camera' : 'Photos'}. The catch saves without a photo too.`,
    );
  }
}

const LONGEST_SIDE = 2048;

/** Lets the user take or choose a photo. Undefined if they back out. */
export async function choosePhoto(
  source: PhotoSource,
): Promise<ImagePicker.ImagePickerAsset | undefined> {
  // The system's gallery picker hands over one photo, and needs no permission for it.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new AccessDenied(source);
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] }).catch((error: Error) => {
    throw /permission/i.test(error.message) ? new AccessDenied(source) : error;
  });
  return assets?.[0];
}

/** Stores a copy and returns its name. It is encoded anew from the pixels, leaving all metadata behind. */
export async function importPhoto(original: ImagePicker.ImagePickerAsset): Promise<string> {
  const editor = ImageManipulator.manipulate(original.uri);
  try {
    if (Math.max(original.width, original.height) > LONGEST_SIDE) {
      editor.resize(
        original.width > original.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE },
      );
    }
    const image = await editor.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
      .finally(() => image.release());
    const name = `${newId()}.jpg`;
    await movePhotoIn(uri, name);
    return name;
  } finally {
    editor.release();
    discardTemporary(original.uri);
  }
}

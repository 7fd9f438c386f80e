import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { MESSAGES } from '../../../rules/messages.js';

const LONGEST_SIDE = 1600;
const NO_CAMERA = "Allow the camera in your phone's settings, or choose a photo instead.";

// Always JPEG: the iOS picker returns HEIC, which the server cannot read.
async function compress({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
}

/** Lets the user pick or take a photo. Resolves to a multipart file, or null if they back out. */
export async function preparePhoto({ camera }) {
  if (camera && !(await requestCameraPermissionsAsync()).granted) throw new Error(NO_CAMERA);
  try {
    const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: ['images'] });
    if (canceled) return null;
    const { uri } = await compress(assets[0]);
    if (Platform.OS === 'web') return await (await fetch(uri)).blob();
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  } catch (cause) {
    throw new Error(MESSAGES.notAnImage, { cause });
  }
}

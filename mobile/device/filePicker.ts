import { ATTACHMENT_MIME_TYPES } from '@watchlamp/contract/attachments';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { deleteIfExists } from './fileSystem';
import { renderThumbnail } from './thumbnails';

/** With any other value of these options, one of the platforms re-encodes the photo. */
const ORIGINAL_IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** Where the two pickers put their copies. Neither ever deletes one. */
const PICKER_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];

export type FileSource = 'camera' | 'library' | 'files';

/** `name` and `mimeType` are what the picker declares, which the bytes may contradict. */
export interface PickedFile {
  name: string;
  mimeType: string | undefined;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Rejects if the device cannot decode the file as an image. */
  renderThumbnail(): Promise<Uint8Array>;
}

/** The picker's unencrypted copy is deleted as soon as this settles. */
export type FileImporter = (file: PickedFile) => Promise<void>;

export interface FilePicker {
  pickFiles(source: FileSource, importFile: FileImporter): Promise<{ isPermissionDenied: boolean }>;
  /** Imports what an earlier process left. Android can kill the app while the camera is open. */
  recoverFiles(importFile: FileImporter): Promise<void>;
}

interface Asset {
  uri: string;
  name?: string | null;
  mimeType?: string;
}

/** Returns null if a permission is denied. */
async function takePhoto(): Promise<Asset[] | null> {
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  try {
    const { assets } = await launchCameraAsync(ORIGINAL_IMAGE_OPTIONS);
    const name = `IMG_${dayjs().format('YYYYMMDD_HHmmss')}.jpg`;
    return (assets ?? []).map((asset) => ({ ...asset, name }));
  } catch (error) {
    // Android 9 and older ask for the storage permission here too.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

/** The system's photo picker needs no permission on either platform. */
async function pickPhotos(): Promise<Asset[]> {
  const { assets } = await launchImageLibraryAsync({
    ...ORIGINAL_IMAGE_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return (assets ?? []).map((asset) => ({ ...asset, name: asset.fileName }));
}

async function pickDocuments(): Promise<Asset[]> {
  const { assets } = await getDocumentAsync({
    type: [...ATTACHMENT_MIME_TYPES, 'image/heif'],
    multiple: true,
    // iOS already hands over a copy, which a second copy would leave behind undeleted.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  return assets ?? [];
}

const PICKERS = { camera: takePhoto, library: pickPhotos, files: pickDocuments };

function listAbandonedAssets(): Asset[] {
  return PICKER_CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []))
    .map(({ uri }) => ({ uri }));
}

async function importAssets(assets: Asset[], importFile: FileImporter): Promise<void> {
  for (const { uri, name, mimeType } of assets) {
    const file = new File(uri);
    try {
      await importFile({
        name: name ?? file.name,
        mimeType,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        renderThumbnail: () => renderThumbnail(uri),
      });
    } finally {
      // For media of an unknown type, Android returns the content: URI of the user's original.
      if (uri.startsWith('file:')) deleteIfExists(file);
    }
  }
}

export function createExpoFilePicker(): FilePicker {
  let isPicking = false;
  return {
    async pickFiles(source, importFile) {
      isPicking = true;
      try {
        const assets = await PICKERS[source]();
        await importAssets(assets ?? [], importFile);
        return { isPermissionDenied: assets === null };
      } finally {
        isPicking = false;
      }
    },
    async recoverFiles(importFile) {
      if (!isPicking) await importAssets(listAbandonedAssets(), importFile);
    },
  };
}

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { FilePicker, PickedFile } from '@/device/filePicker';
import type { MediaServices } from '@/device/media';
import type { QueuedFiles } from '@/device/queuedFiles';
import type { TemporaryFiles } from '@/device/temporaryFiles';
import { saveThumbnail } from '@/device/thumbnails';

/** A browser's file chooser needs no permission. Set this key to "denied" to simulate a refusal. */
const CAMERA_PERMISSION_KEY = 'dev.cameraPermission';

async function readUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function toPickedFile({ uri, name, mimeType, size = 0 }: DocumentPickerAsset): PickedFile {
  return {
    name,
    mimeType,
    sizeBytes: size,
    readBytes: () => readUri(uri),
    renderThumbnail: async () => readUri(await saveThumbnail(uri)),
  };
}

/** The file chooser stands in for the camera and the photo library too. */
function createBrowserFilePicker(): FilePicker {
  return {
    async pickFiles(source, importFile) {
      if (source === 'camera' && localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied') {
        return { isPermissionDenied: true };
      }
      const { assets } = await getDocumentAsync({
        type: source === 'files' ? '*/*' : 'image/*',
        multiple: source !== 'camera',
        base64: false,
      });
      for (const asset of assets ?? []) {
        await importFile(toPickedFile(asset)).finally(() => URL.revokeObjectURL(asset.uri));
      }
      return { isPermissionDenied: false };
    },
    recoverFiles: () => Promise.resolve(),
  };
}

/** Keeps the files in the browser's origin-private file system. */
function createBrowserQueuedFiles(): QueuedFiles {
  const getDirectory = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();
  const listFileNames = async (): Promise<string[]> =>
    Array.fromAsync((await getDirectory()).keys());
  const hasFile = async (name: string): Promise<boolean> => (await listFileNames()).includes(name);
  return {
    listFileNames,
    async readFile(name) {
      if (!(await hasFile(name))) return null;
      const handle = await (await getDirectory()).getFileHandle(name);
      return new Uint8Array(await (await handle.getFile()).arrayBuffer());
    },
    async writeFile(name, bytes) {
      const handle = await (await getDirectory()).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(new Uint8Array(bytes));
      await stream.close();
    },
    async deleteFile(name) {
      if (await hasFile(name)) await (await getDirectory()).removeEntry(name);
    },
  };
}

function createBrowserTemporaryFiles(): TemporaryFiles {
  return {
    async createFile({ name, mimeType, bytes }) {
      const file = new File([new Uint8Array(bytes)], name, { type: mimeType });
      const uri = URL.createObjectURL(file);
      return {
        uri,
        formPart: file,
        openInViewer: async () => void window.open(uri),
        deleteFile: () => URL.revokeObjectURL(uri),
      };
    },
    // Object URLs are in memory and end with the page.
    deleteAllFiles: () => Promise.resolve(),
  };
}

export function createBrowserMediaServices(): MediaServices {
  return {
    picker: createBrowserFilePicker(),
    queuedFiles: createBrowserQueuedFiles(),
    temporaryFiles: createBrowserTemporaryFiles(),
    // Stands in for the user granting the permission in the system's settings.
    openSystemSettings: async () => localStorage.removeItem(CAMERA_PERMISSION_KEY),
  };
}

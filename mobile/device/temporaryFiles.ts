import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteIfExists, writeWholeFile } from './fileSystem';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** An unencrypted copy, for native code that can only read a file. */
export interface TemporaryFile {
  uri: string;
  /** The value to append to a FormData. */
  formPart: Blob;
  /** Resolves when the user returns. On iOS it stays pending if they cancel a share target. */
  openInViewer(): Promise<void>;
  deleteFile(): void;
}

export interface TemporaryFiles {
  createFile(content: FileContent): Promise<TemporaryFile>;
  deleteAllFiles(): Promise<void>;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

async function openInViewer(file: File, mimeType: string): Promise<void> {
  // Android's share sheet lists apps that send a file, not apps that display one.
  if (Platform.OS === 'android') {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } else {
    await shareAsync(file.uri, { mimeType });
  }
}

export function createExpoTemporaryFiles(): TemporaryFiles {
  return {
    async createFile({ name, mimeType, bytes }) {
      const directory = new Directory(getTemporaryDirectory(), randomUUID());
      const file = new File(directory, name);
      writeWholeFile(file, bytes);
      return {
        uri: file.uri,
        // React Native's FormData takes this shape where the DOM's types expect a Blob.
        formPart: { uri: file.uri, name, type: mimeType } as unknown as Blob,
        openInViewer: () => openInViewer(file, mimeType),
        deleteFile: () => deleteIfExists(directory),
      };
    },
    deleteAllFiles: async () => deleteIfExists(getTemporaryDirectory()),
  };
}

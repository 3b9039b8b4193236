import { openSettings } from 'expo-linking';
import { createExpoFilePicker, type FilePicker } from './filePicker';
import { createExpoQueuedFiles, type QueuedFiles } from './queuedFiles';
import { createExpoTemporaryFiles, type TemporaryFiles } from './temporaryFiles';

export interface MediaServices {
  picker: FilePicker;
  queuedFiles: QueuedFiles;
  temporaryFiles: TemporaryFiles;
  openSystemSettings(): Promise<void>;
}

export function createExpoMediaServices(): MediaServices {
  return {
    picker: createExpoFilePicker(),
    queuedFiles: createExpoQueuedFiles(),
    temporaryFiles: createExpoTemporaryFiles(),
    openSystemSettings: () => openSettings(),
  };
}

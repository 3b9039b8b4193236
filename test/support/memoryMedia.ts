import type { FileImporter } from '@/device/filePicker';
import type { MediaServices } from '@/device/media';
import type { FileContent } from '@/device/temporaryFiles';
import type { SampleFile } from './sampleFiles';

/** The device's pickers and file system in memory. Tests read and set `state`. */
export function createMemoryMedia() {
  const state = {
    /** The picker's unencrypted copies. The next pick returns them. */
    pickerFiles: [] as SampleFile[],
    queuedFiles: new Map<string, Uint8Array>(),
    temporaryFiles: new Set<FileContent>(),
    isDiskFull: false,
    /** Makes a pick hang, as when Android kills the app while the camera is open. */
    isPickerStuck: false,
  };

  function assertDiskSpace() {
    if (state.isDiskFull) throw new Error('ENOSPC');
  }

  async function importPickerFiles(importFile: FileImporter) {
    for (const { name, mimeType, buffer } of state.pickerFiles.splice(0)) {
      let isDeleted = false;
      await importFile({
        name,
        mimeType,
        sizeBytes: buffer.length,
        readBytes: () =>
          isDeleted ? Promise.reject(new Error('ENOENT')) : Promise.resolve(buffer),
        renderThumbnail: async () => buffer.subarray(0, 1000),
      });
      isDeleted = true;
    }
  }

  const services: MediaServices = {
    picker: {
      async pickFiles(_source, importFile) {
        if (state.isPickerStuck) await new Promise(() => undefined);
        await importPickerFiles(importFile);
        return { isPermissionDenied: false };
      },
      recoverFiles: importPickerFiles,
    },
    queuedFiles: {
      listFileNames: async () => [...state.queuedFiles.keys()],
      readFile: async (name) => state.queuedFiles.get(name) ?? null,
      async writeFile(name, bytes) {
        assertDiskSpace();
        state.queuedFiles.set(name, bytes);
      },
      deleteFile: async (name) => void state.queuedFiles.delete(name),
    },
    temporaryFiles: {
      async createFile(content) {
        assertDiskSpace();
        state.temporaryFiles.add(content);
        return {
          uri: `file:///cache/${content.name}`,
          formPart: new Blob([new Uint8Array(content.bytes)], { type: content.mimeType }),
          openInViewer: () => Promise.resolve(),
          deleteFile: () => void state.temporaryFiles.delete(content),
        };
      },
      deleteAllFiles: async () => state.temporaryFiles.clear(),
    },
    openSystemSettings: () => Promise.resolve(),
  };
  return { state, services };
}

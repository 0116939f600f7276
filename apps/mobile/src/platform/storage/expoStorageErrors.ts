import { Paths } from "expo-file-system";

import type { FileService } from "../files/FileService";

/** A file system refuses writes before its free space reaches 0. */
const MIN_AVAILABLE_BYTES = 20 * 1024 * 1024;

/**
 * Rethrows error, as ENOSPC if the storage is full. The native message does not always tell: iOS localizes file errors,
 * and SQLite reports a WAL index that it cannot create as "disk I/O error".
 */
export function rethrowStorageError(error: unknown): never {
  // iOS returns null when it cannot read the free space.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  if (availableBytes >= MIN_AVAILABLE_BYTES) throw error;
  throw new Error(`ENOSPC: a write failed with availableDiskSpace of ${availableBytes} bytes`, { cause: error });
}

export function addStorageErrorDetection(files: FileService): FileService {
  return {
    ...files,
    downloadFile: (...parameters) => files.downloadFile(...parameters).catch(rethrowStorageError),
    writeTextFile: (...parameters) => files.writeTextFile(...parameters).catch(rethrowStorageError),
    writePdfFile: (...parameters) => files.writePdfFile(...parameters).catch(rethrowStorageError),
  };
}

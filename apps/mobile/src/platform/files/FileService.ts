/** A file in the app's cache. `exports` holds user data and is erased on sign-out. */
export interface FileLocation {
  directory: "datasheets" | "exports";
  /** With extension, and without path separators. */
  name: string;
}

export interface FileService {
  hasFile(location: FileLocation): Promise<boolean>;
  /** Returns at most the first byteCount bytes of an existing file. */
  readFileHeader(location: FileLocation, byteCount: number): Promise<Uint8Array>;
  /** Creates the file only when the whole download has succeeded. */
  downloadFile(url: string, location: FileLocation): Promise<void>;
  /** Writes text as UTF-8. */
  writeTextFile(location: FileLocation, text: string): Promise<void>;
  /** Renders html as an A4 PDF without margins. It may use the fonts "IBM Plex Sans" and "IBM Plex Mono". */
  writePdfFile(location: FileLocation, html: string): Promise<void>;
  /** Opens the file in the system viewer, or else in the share sheet. */
  viewFile(location: FileLocation, title: string): Promise<void>;
  /** Hands the file to the system share sheet. */
  shareFile(location: FileLocation): Promise<void>;
  deleteDirectory(directory: FileLocation["directory"]): Promise<void>;
}

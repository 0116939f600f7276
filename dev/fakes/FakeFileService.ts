import type { FetchFunction } from "@luxkontor/api-client";

import type { FileLocation, FileService } from "../../apps/mobile/src/platform/files/FileService";

export interface FakeFile extends FileLocation {
  /** A file from writePdfFile holds its HTML source. */
  content: Blob;
}

const getPath = ({ directory, name }: FileLocation): string => `${directory}/${name}`;

/** Keeps files in memory and records which ones were viewed or shared. */
export class FakeFileService implements FileService {
  readonly files = new Map<string, FakeFile>();
  readonly viewedFiles: FakeFile[] = [];
  readonly sharedFiles: FakeFile[] = [];
  private readonly fetch: FetchFunction;

  constructor(fetch: FetchFunction) {
    this.fetch = fetch;
  }

  async hasFile(location: FileLocation): Promise<boolean> {
    return this.files.has(getPath(location));
  }

  async readFileHeader(location: FileLocation, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.getFile(location).content.slice(0, byteCount).arrayBuffer());
  }

  async downloadFile(url: string, location: FileLocation): Promise<void> {
    const response = await this.fetch(url, { method: "GET" });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    this.storeFile(location, await response.blob());
  }

  async writeTextFile(location: FileLocation, text: string): Promise<void> {
    this.storeFile(location, new Blob([text]));
  }

  async writePdfFile(location: FileLocation, html: string): Promise<void> {
    this.storeFile(location, new Blob([html], { type: "text/html" }));
  }

  async viewFile(location: FileLocation): Promise<void> {
    this.viewedFiles.push(this.getFile(location));
  }

  async shareFile(location: FileLocation): Promise<void> {
    this.sharedFiles.push(this.getFile(location));
  }

  async deleteDirectory(directory: FileLocation["directory"]): Promise<void> {
    for (const [path, file] of this.files) if (file.directory === directory) this.files.delete(path);
  }

  protected getFile(location: FileLocation): FakeFile {
    const file = this.files.get(getPath(location));
    if (!file) throw new Error(`file ${getPath(location)} does not exist`);
    return file;
  }

  private storeFile(location: FileLocation, content: Blob): void {
    this.files.set(getPath(location), { ...location, content });
  }
}

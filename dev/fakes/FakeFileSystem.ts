import type { FileSystem } from '../../src/platform/fileSystem';

interface MemoryFile {
  buffer: Uint8Array;
  byteCount: number;
}

export class FakeFileSystem implements FileSystem {
  /** An append that exceeds this budget writes the bytes that fit and then rejects. */
  freeByteCount = Infinity;
  private readonly filesByPath = new Map<string, MemoryFile>();

  async getFileSize(path: string): Promise<number | null> {
    return this.filesByPath.get(path)?.byteCount ?? null;
  }

  async readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array> {
    return this.getContent(path).slice(byteOffset, byteOffset + byteCount);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const writtenBytes = bytes.subarray(0, this.freeByteCount);
    const file = this.filesByPath.get(path) ?? { buffer: new Uint8Array(), byteCount: 0 };
    const byteCount = file.byteCount + writtenBytes.length;
    let { buffer } = file;
    if (byteCount > buffer.length) {
      buffer = new Uint8Array(2 * byteCount);
      buffer.set(file.buffer);
    }
    buffer.set(writtenBytes, file.byteCount);
    this.filesByPath.set(path, { buffer, byteCount });
    this.freeByteCount -= writtenBytes.length;
    if (writtenBytes.length < bytes.length) {
      throw new Error(`ENOSPC: wrote ${writtenBytes.length} of ${bytes.length} bytes to ${path}`);
    }
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const buffer = this.getContent(sourcePath);
    this.filesByPath.delete(sourcePath);
    this.filesByPath.set(destinationPath, { buffer, byteCount: buffer.length });
  }

  async removePath(path: string): Promise<void> {
    this.listFilePaths()
      .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
      .forEach(filePath => this.filesByPath.delete(filePath));
  }

  async listEntryNames(directoryPath: string): Promise<string[]> {
    const entryNames = this.listFilePaths()
      .filter(filePath => filePath.startsWith(`${directoryPath}/`))
      .map(filePath => filePath.slice(directoryPath.length + 1).split('/')[0]);
    return Array.from(new Set(entryNames));
  }

  listFilePaths(): string[] {
    return Array.from(this.filesByPath.keys());
  }

  /** Returns a view of the stored bytes: writing to it modifies the file. */
  getContent(path: string): Uint8Array {
    const file = this.filesByPath.get(path);
    if (file === undefined) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return file.buffer.subarray(0, file.byteCount);
  }
}

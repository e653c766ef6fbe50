import type { FilePart, FileStore } from '../../functions/src/sync/types';

export class FakeFileStore implements FileStore {
  /** Each array is in ascending order of `endOffset`. */
  private readonly partsByFileId = new Map<string, FilePart[]>();

  async putPart(fileId: string, part: FilePart): Promise<void> {
    // The copy releases the rest of the buffer that `bytes` is a view of.
    const parts = [...this.getParts(fileId), { ...part, bytes: part.bytes.slice() }];
    this.partsByFileId.set(
      fileId,
      parts.sort((first, second) => first.endOffset - second.endOffset),
    );
  }

  async listParts(fileId: string, afterOffset: number, maxOffset: number): Promise<FilePart[]> {
    return this.getParts(fileId).filter(
      ({ endOffset }) => endOffset > afterOffset && endOffset <= maxOffset,
    );
  }

  async getLastPart(fileId: string): Promise<FilePart | undefined> {
    return this.getParts(fileId).at(-1);
  }

  async removeFile(fileId: string): Promise<void> {
    this.partsByFileId.delete(fileId);
  }

  createCopy(): FakeFileStore {
    const copy = new FakeFileStore();
    this.partsByFileId.forEach((parts, fileId) => copy.partsByFileId.set(fileId, parts));
    return copy;
  }

  listFileIds(): string[] {
    return Array.from(this.partsByFileId.keys());
  }

  private getParts(fileId: string): FilePart[] {
    return this.partsByFileId.get(fileId) ?? [];
  }
}

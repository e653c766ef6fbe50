import { MAX_PART_BYTE_COUNT } from '../../src/domain/api/syncRequests';
import { ApiError } from '../../src/networking/ApiError';
import type {
  ReadableFile,
  ReportFileKey,
  ReportStore,
} from '../../src/networking/reports/reportStore';
import type { Clock } from '../../src/platform/clock';
import type { FileSystem } from '../../src/platform/fileSystem';

const URL_PREFIX = 'file:///';

function getFilePath({ userId, remoteKey }: ReportFileKey): string {
  return `report-store/${userId}/${remoteKey}`;
}

/** Stores the files in a directory of `fileSystem`. */
export class FakeReportStore implements ReportStore {
  availability: 'available' | 'unreachable' | 'refusing' = 'available';
  delayMs = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly clock: Clock,
  ) {}

  async put(key: ReportFileKey, file: ReadableFile): Promise<void> {
    await this.simulateNetwork();
    const bytes = await file.readBytes(0, file.byteCount);
    await this.fileSystem.removePath(getFilePath(key));
    await this.fileSystem.appendBytes(getFilePath(key), bytes);
  }

  async getUrl(key: ReportFileKey): Promise<string> {
    await this.simulateNetwork();
    return URL_PREFIX + getFilePath(key);
  }

  async remove(key: ReportFileKey): Promise<void> {
    await this.simulateNetwork();
    await this.fileSystem.removePath(getFilePath(key));
  }

  /** Serves a result of `getUrl`. Resolves to null when the file does not exist. */
  async readPart(url: string, byteOffset: number): Promise<Uint8Array | null> {
    const path = url.slice(URL_PREFIX.length);
    const byteCount = await this.fileSystem.getFileSize(path);
    return byteCount === null
      ? null
      : this.fileSystem.readBytes(path, byteOffset, MAX_PART_BYTE_COUNT);
  }

  private async simulateNetwork(): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => this.clock.startTimeout(resolve, this.delayMs));
    }
    if (this.availability !== 'available') {
      const kind = this.availability === 'refusing' ? 'refused' : 'unreachable';
      throw new ApiError(kind, `availability of the report store is ${this.availability}`);
    }
  }
}

import { Mutex } from 'es-toolkit/promise';
import { ApiError } from '../../common/api-error';

const MAX_ADMITTED_COUNT = 2;
const RETRY_AFTER_SEC = 30;

/** Bounds the memory of a process: it buffers `MAX_ADMITTED_COUNT` large files, and processes one at a time. */
export class LargeFileQueue {
  private readonly mutex = new Mutex();
  private admittedCount = 0;

  /** `readFile` runs outside the lock, so that a slow upload delays no other import. */
  async runTask<File, Result>(
    readFile: () => Promise<File>,
    processFile: (file: File) => Promise<Result>,
  ): Promise<Result> {
    if (this.admittedCount >= MAX_ADMITTED_COUNT) {
      throw new ApiError(
        'rate_limited',
        `${MAX_ADMITTED_COUNT} large imports are in progress, retry in ${RETRY_AFTER_SEC} s`,
        {
          'retry-after': String(RETRY_AFTER_SEC),
        },
      );
    }
    this.admittedCount += 1;
    try {
      const file = await readFile();
      await this.mutex.acquire();
      return await processFile(file).finally(() => this.mutex.release());
    } finally {
      this.admittedCount -= 1;
    }
  }
}

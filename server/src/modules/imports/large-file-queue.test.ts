import { expect, it, vi } from 'vitest';
import { LargeFileQueue } from './large-file-queue';

it('refuses a third file without reading it, and admits another after a failure', async () => {
  const queue = new LargeFileQueue();
  const readFile = vi.fn(async () => 'content');
  const failProcessing = () => queue.runTask(readFile, () => Promise.reject(new Error('invalid')));

  expect(await Promise.allSettled([failProcessing(), failProcessing(), failProcessing()])).toMatchObject([
    { reason: { message: 'invalid' } },
    { reason: { message: 'invalid' } },
    { reason: { code: 'rate_limited', headers: { 'retry-after': '30' } } },
  ]);
  expect(readFile).toHaveBeenCalledTimes(2);
  expect(await queue.runTask(readFile, async (content) => content)).toBe('content');
});

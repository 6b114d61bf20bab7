import { limitAsync } from 'es-toolkit/promise';

export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialExecutor(): SerialExecutor {
  return limitAsync<SerialExecutor>((task) => task(), 1);
}

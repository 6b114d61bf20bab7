import { sumBy } from 'es-toolkit/math';
import type { WaterLog } from './schemas';

export function sumWaterMl(logs: readonly Pick<WaterLog, 'ml'>[]): number {
  return sumBy(logs, (log) => log.ml);
}

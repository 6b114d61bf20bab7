import type { DemoDataLoader } from './demo-context';

export const loadRoutinesDemoData: DemoDataLoader = async () => {};

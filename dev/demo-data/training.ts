import type { DemoDataLoader } from './demo-context';

export const loadTrainingDemoData: DemoDataLoader = async () => {};

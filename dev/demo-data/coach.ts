import type { DemoDataLoader } from './demo-context';

export const loadCoachDemoData: DemoDataLoader = async () => {};

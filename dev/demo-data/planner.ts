import type { DemoDataLoader } from './demo-context';

export const loadPlannerDemoData: DemoDataLoader = async () => {};

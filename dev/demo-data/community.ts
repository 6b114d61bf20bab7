import type { DemoDataLoader } from './demo-context';

export const loadCommunityDemoData: DemoDataLoader = async () => {};

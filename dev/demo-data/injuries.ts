import type { DemoDataLoader } from './demo-context';

export const loadInjuriesDemoData: DemoDataLoader = async () => {};

import type { DemoDataLoader } from './demo-context';

export const loadNutritionDemoData: DemoDataLoader = async () => {};

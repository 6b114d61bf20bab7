import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { BrowserPreview } from './BrowserPreview';

// Neither set of adapters can be evaluated on the other's platform. Inline requires defer the static import above.
registerRootComponent(
  Platform.OS === 'web'
    ? BrowserPreview
    : lazy(async () => ({ default: (await import('./DevelopmentBuild')).DevelopmentBuild })),
);

/* eslint-disable @typescript-eslint/no-require-imports -- Neither set of adapters can be evaluated on the other's platform, and `import()` would register notifee's background handler too late. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web' ? require('./BrowserPreview').BrowserPreview : require('./DevelopmentBuild').DevelopmentBuild,
);

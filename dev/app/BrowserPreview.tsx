import { App } from '@ironweek/app/App';
import { useWindowDimensions } from 'react-native';

import { createBrowserAdapters } from './browser/browser-adapters';
import { createPreviewDevice } from './browser/preview-device';
import { PreviewPanel } from './panel/PreviewPanel';

const MINIMUM_PANEL_WINDOW_WIDTH = 1010;

const device = createPreviewDevice(window.previewSettings);
const adapters = createBrowserAdapters(device);
window.previewDevice = device;

export function BrowserPreview() {
  const hasRoomForPanel = useWindowDimensions().width >= MINIMUM_PANEL_WINDOW_WIDTH;
  return (
    <>
      <App adapters={adapters} />
      {hasRoomForPanel && <PreviewPanel device={device} />}
    </>
  );
}

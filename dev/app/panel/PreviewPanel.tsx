import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import type { PreviewDevice } from '../browser/preview-device';
import { DemoLoginSection } from './DemoLoginSection';
import { NotificationSection } from './NotificationSection';
import { PanelSelect } from './PanelSelect';

const SENSOR_LABELS = {
  face: 'Face',
  fingerprint: 'Fingerprint',
  not_enrolled: 'Nothing enrolled',
  no_hardware: 'None',
};

const PURCHASE_LABELS = { none: 'No purchase', premium: 'Owns Premium' };

/** The simulated phone's controls, beside the phone column. */
export function PreviewPanel({ device }: { device: PreviewDevice }) {
  const { sensor } = useStore(device.biometrics.store);
  const { purchaseId } = useStore(device.billing.store);
  return createPortal(
    <aside className="preview-panel" aria-label="Preview controls">
      <DemoLoginSection />
      <section>
        <h2>Simulated phone</h2>
        <PanelSelect
          label="Biometric sensor"
          labels={SENSOR_LABELS}
          value={sensor}
          onChange={(value) => device.biometrics.store.setState({ sensor: value })}
        />
        <PanelSelect
          label="Store account"
          labels={PURCHASE_LABELS}
          value={purchaseId === null ? 'none' : 'premium'}
          onChange={(value) =>
            value === 'premium' ? device.billing.grantPurchase() : device.billing.store.setState({ purchaseId: null })
          }
        />
      </section>
      <NotificationSection device={device} />
    </aside>,
    document.body,
  );
}

import type { ReactNode } from 'react';
import { features } from './features';

/** Renders every feature's component for the slot `name`. */
export function FeatureSlot({ name }: { name: 'Effects' | 'StatusStrip' | 'TabBarAccessory' }) {
  return features.map(({ [name]: SlotComponent }, index) => SlotComponent && <SlotComponent key={index} />);
}

/** Wraps `children` in every feature's `Gate`, with the first feature's outermost. */
export function FeatureGates({ children }: { children: ReactNode }) {
  return features.reduceRight((content, { Gate }) => (Gate ? <Gate>{content}</Gate> : content), children);
}

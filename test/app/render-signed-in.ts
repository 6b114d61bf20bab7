import { OverlayHost } from '@ironweek/app/components/common/overlays/OverlayHost';
import { useAccountStatus } from '@ironweek/app/store/account';
import { DataProvider } from '@ironweek/app/store/DataProvider';
import type { User } from '@ironweek/core/accounts/user';
import { screen } from '@testing-library/react-native';
import { createElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeAdapters } from '../fakes/fake-adapters';
import { renderWithPlatform } from './render-with-platform';
import { storeLogin } from './store-login';

function SignedInRoot({ children }: { children: ReactNode }) {
  if (useAccountStatus() !== 'signedIn') return null;
  return createElement(GestureHandlerRootView, { testID: 'signed-in' }, createElement(OverlayHost, { children }));
}

/** Renders `children` under Jest, with sheets and toasts, and resolves once a new account is open. */
export async function renderSignedIn(children: ReactNode, userOverrides?: Partial<User>): Promise<void> {
  const adapters = createFakeAdapters();
  await storeLogin(adapters, userOverrides);
  renderWithPlatform(createElement(DataProvider, { children: createElement(SignedInRoot, { children }) }), adapters);
  await screen.findByTestId('signed-in', {}, { timeout: 30_000 });
}

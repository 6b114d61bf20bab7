import { PlatformProvider } from '@ironweek/app/platform/PlatformProvider';
import { render } from '@testing-library/react-native';
import { createElement, type ReactElement } from 'react';

import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';

/** Renders `element` under Jest on in-memory adapters, which it returns with the render result. */
export function renderWithPlatform(element: ReactElement, overrides?: Partial<FakeAdapters>) {
  const adapters = createFakeAdapters(overrides);
  const result = render(element, {
    wrapper: ({ children }) => createElement(PlatformProvider, { adapters, children }),
  });
  return { ...result, adapters };
}

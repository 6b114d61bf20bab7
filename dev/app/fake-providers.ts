import { FakeBilling } from '@ironweek/test/fakes/fake-billing';

import { FakePushGateway } from './fake-push-gateway';

/** The optional adapters, which the browser preview and the development build both pass. */
export const fakeProviders = { billing: new FakeBilling(), pushGateway: new FakePushGateway() };

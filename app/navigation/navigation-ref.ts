import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './param-lists';

/** Navigates from outside React, such as a notification handler. It is ready when a feature's `Effects` mount. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

import { createContext } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

/** The scroll view of the enclosing `Screen` or `Sheet`. */
export const ScrollContainerContext = createContext<AnimatedRef<ScrollView> | null>(null);

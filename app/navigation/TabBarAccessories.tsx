import { useState } from 'react';
import { View } from 'react-native';
import { useRaisedToasts } from '../components/common/use-raised-toasts';
import { SyncStrip } from '../components/sync/SyncStrip';
import { MinimizedWorkoutBar } from '../components/workout/MinimizedWorkoutBar';

/** The strips above the tab bar. Toasts stay clear of them while the tabs are in front. */
export function TabBarAccessories() {
  const [height, setHeight] = useState(0);
  useRaisedToasts(height);
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <SyncStrip />
      <MinimizedWorkoutBar />
    </View>
  );
}

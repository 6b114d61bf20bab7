import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSheetOpen, useSheetStore } from './sheet-store';
import { SheetLayer } from './SheetLayer';

function SheetStack() {
  const entries = useSheetStore((state) => state.entries);
  const topEntry = entries.filter((entry) => entry.status === 'open').at(-1);
  return entries.map((entry) => <SheetLayer key={entry.key} entry={entry} isTopmost={entry === topEntry} />);
}

/** Renders open sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      <SheetStack />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

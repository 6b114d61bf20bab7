import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../common/IconButton';

interface RemovableAttachmentProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableAttachment({ removeLabel, onRemove, children }: RemovableAttachmentProps) {
  return (
    <View>
      {children}
      <IconButton
        icon={X}
        variant="raised"
        size={28}
        iconSize={16}
        label={removeLabel}
        onPress={onRemove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: 0, right: 0 } });

import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { IconButton } from '../../components/common/IconButton';

interface TrainHeaderActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

const useActionStore = create<{ action: TrainHeaderActionProps | null }>(() => ({ action: null }));

/** Rendered anywhere in a section, it shows that section's button in the Train tab's header. */
export function TrainHeaderAction({ icon, label, onPress }: TrainHeaderActionProps) {
  useLayoutEffect(() => {
    useActionStore.setState({ action: { icon, label, onPress } });
    return () => useActionStore.setState({ action: null });
  }, [icon, label, onPress]);
  return null;
}

export function TrainHeaderActionSlot() {
  const action = useActionStore((state) => state.action);
  return action && <IconButton variant="raised" {...action} onPress={() => action.onPress()} />;
}

import { useEffect } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useChoiceStore } from './choice-request';

/** Renders the open question of `requestChoice`. */
export function ChoiceSheet() {
  const request = useChoiceStore((state) => state.request);
  useEffect(() => () => useChoiceStore.getState().request?.settle(), []);
  if (!request) return null;

  const buttons = request.choices.map(({ label, isDestructive }, choiceIndex) => (
    <Button
      key={label}
      label={label}
      variant={choiceIndex === 0 ? 'primary' : 'secondary'}
      tone={isDestructive ? 'error' : undefined}
      onPress={() => request.settle(choiceIndex)}
    />
  ));
  return (
    <Sheet isOpen title={request.title} footer={buttons} onClose={() => request.settle()}>
      <Text variant="bodyLarge" color="textSecondary">
        {request.message}
      </Text>
    </Sheet>
  );
}

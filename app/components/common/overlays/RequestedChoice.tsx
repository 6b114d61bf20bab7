import { Button } from '../Button';
import { useChoiceStore } from '../choice-request';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Renders the open question of `requestChoice`. */
export function RequestedChoice() {
  const request = useChoiceStore((state) => state.request);
  if (!request) return null;

  const buttons = request.choices.map(({ label, isDestructive }, choiceIndex) => (
    <Button
      key={label}
      label={label}
      variant={choiceIndex === 0 ? 'primary' : 'secondary'}
      tone={isDestructive ? 'error' : undefined}
      onPress={() => request.settleChoice(choiceIndex)}
    />
  ));
  return (
    <Sheet isOpen title={request.title} footer={buttons} onClose={() => request.settleChoice()}>
      <Text variant="bodyLarge" color="textSecondary">
        {request.message}
      </Text>
    </Sheet>
  );
}

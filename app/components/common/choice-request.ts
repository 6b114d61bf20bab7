import { compact } from 'es-toolkit/array';
import { create } from 'zustand';

interface Choice<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

interface Question<Value> {
  title: string;
  message: string;
  /** The first choice is the recommended one. `false` entries are skipped. */
  choices: readonly (Choice<Value> | false)[];
}

interface ChoiceRequest extends Question<unknown> {
  choices: readonly Choice<unknown>[];
  /** Without `choiceIndex`, the question is dismissed. */
  settleChoice: (choiceIndex?: number) => void;
}

export const useChoiceStore = create<{ request: ChoiceRequest | null }>(() => ({ request: null }));

export function dismissChoice(): void {
  useChoiceStore.getState().request?.settleChoice();
}

/** Shows `question` in a sheet and resolves to the chosen value, or to null when it is dismissed or superseded. */
export function requestChoice<const Value>(question: Question<Value>): Promise<Value | null> {
  dismissChoice();
  const choices = compact(question.choices);
  return new Promise((resolve) => {
    function settleChoice(choiceIndex = -1) {
      useChoiceStore.setState({ request: null });
      resolve(choices[choiceIndex]?.value ?? null);
    }
    useChoiceStore.setState({ request: { ...question, choices, settleChoice } });
  });
}

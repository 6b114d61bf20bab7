import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

/** Returns `suggestion` with the user's edits, and their setter. The edits last until the suggestion's value changes. */
export function useEditableSuggestion<Suggestion>(suggestion: Suggestion): [Suggestion, (edited: Suggestion) => void] {
  const [edit, setEdit] = useState<{ source: Suggestion; edited: Suggestion } | null>(null);
  return [
    edit && isEqual(edit.source, suggestion) ? edit.edited : suggestion,
    (edited) => setEdit({ source: suggestion, edited }),
  ];
}

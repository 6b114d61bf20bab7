import { useState } from 'react';
import type { z } from 'zod';
import { translateIssue } from '../../common/form/schema-validation';
import { TextField, type TextFieldProps } from '../../common/TextField';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  initialText: string;
  /** Applies to text that is not blank. */
  schema: z.ZodString;
  onValidText: (text: string) => void;
}

/** Writes to the draft on every key press. Invalid text stays in the field, so the draft can always be saved. */
export function DraftTextField({ initialText, schema, onValidText, ...props }: DraftTextFieldProps) {
  const [{ text, error }, setState] = useState<{ text: string; error?: string }>({ text: initialText });

  function handleChangeText(nextText: string) {
    const issue = nextText.trim() === '' ? undefined : schema.safeParse(nextText).error?.issues[0];
    setState({ text: nextText, error: issue && translateIssue(issue) });
    if (!issue) onValidText(nextText.trim());
  }

  return <TextField {...props} value={text} error={error} onChangeText={handleChangeText} />;
}

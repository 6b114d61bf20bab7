import { revalidateLogic } from '@tanstack/react-form';
import type { z } from 'zod';
import { i18n } from '../../../locales/i18n';
import { formatNumber } from '../../../locales/number-formats';

/** Returns the user's text for a zod `issue`. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return i18n.t('common.validation.required');
    case 'too_small': {
      const minimum = formatNumber(Number(issue.minimum));
      if (issue.origin !== 'string')
        return i18n.t(`common.validation.${issue.origin === 'array' ? 'tooFew' : 'tooSmall'}`, { minimum });
      return issue.minimum === 1
        ? i18n.t('common.validation.required')
        : i18n.t('common.validation.tooShort', { minimum });
    }
    case 'too_big': {
      const maximum = formatNumber(Number(issue.maximum));
      if (issue.origin === 'string') return i18n.t('common.validation.tooLong', { maximum });
      return i18n.t(`common.validation.${issue.origin === 'array' ? 'tooMany' : 'tooLarge'}`, { maximum });
    }
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    default:
      return i18n.t('common.validation.invalid');
  }
}

function getFieldName(path: PropertyKey[]): string {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

/**
 * Returns `useAppForm` options that validate against `schema` on submit, and on every change after that. `messages`
 * replaces the default text of a field's errors, by field name. `onSubmit` receives the values before parsing.
 */
export function createSchemaValidation(schema: z.ZodType, messages: Record<string, string> = {}) {
  function validateValues({ value }: { value: unknown }) {
    const { error } = schema.safeParse(value);
    if (!error) return undefined;
    const fields: Record<string, string> = {};
    for (const issue of error.issues) {
      const fieldName = getFieldName(issue.path);
      fields[fieldName] ??= messages[fieldName] ?? translateIssue(issue);
    }
    return { fields };
  }
  return { validationLogic: revalidateLogic(), validators: { onDynamic: validateValues } };
}

import type { AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';

/**
 * Applies a change of `defaultValues` to each field that the user has not edited. TanStack Form stops doing so once any
 * field is touched, and a save would then revert what a sync has changed.
 */
export function useSyncedDefaultValues(form: AnyFormApi, defaultValues: Record<string, number | null>): void {
  const previousValuesRef = useRef(defaultValues);
  useEffect(() => {
    for (const [name, value] of Object.entries(defaultValues)) {
      const previousValue = previousValuesRef.current[name];
      if (value !== previousValue && form.getFieldValue(name) === previousValue) form.setFieldValue(name, value);
    }
    previousValuesRef.current = defaultValues;
  }, [form, defaultValues]);
}

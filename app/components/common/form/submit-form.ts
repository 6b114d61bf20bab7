import type { AnyFormApi } from '@tanstack/react-form';
import { showFailureToast } from '../failure-toast';

/** Submits `form` and shows a rejection. Unlike `form.handleSubmit`, it does nothing while a submission is pending. */
export function submitForm(form: AnyFormApi): void {
  if (!form.state.isSubmitting) form.handleSubmit().catch(showFailureToast);
}

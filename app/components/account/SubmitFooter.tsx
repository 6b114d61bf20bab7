import { Banner } from '../common/Banner';
import { SubmitButton } from '../common/form/BoundFields';

/** The submit button of the enclosing `form.AppForm`, below the `error` of its last request. */
export function SubmitFooter({ label, error }: { label: string; error: string | undefined }) {
  return (
    <>
      {error ? <Banner tone="error" title={error} /> : null}
      <SubmitButton label={label} />
    </>
  );
}

import {
  justificationSchema,
  reportReasonSchema,
  type Justification,
  type ReportReason,
} from '@ironweek/core/moderation/schemas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscardChanges } from '../../hooks/use-unsaved-changes-guard';
import { Banner } from '../common/Banner';
import { FieldFrame } from '../common/FieldFrame';
import { createSchemaValidation } from '../common/form/schema-validation';
import { useAppForm } from '../common/form/use-app-form';
import { OptionGroup } from '../common/OptionGroup';
import { Sheet } from '../common/Sheet';
import { getCommunityErrorMessage } from '../community/community-errors';

interface JustificationSheetProps {
  title: string;
  subtitle: string;
  noteLabel: string;
  submitLabel: string;
  isDestructive?: boolean;
  initialReason?: ReportReason;
  /** The sheet closes when this resolves, and keeps its input when this rejects. */
  onSubmit: (justification: Justification) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a reason and a note. It is open while mounted. */
export function JustificationSheet({
  noteLabel,
  submitLabel,
  isDestructive,
  initialReason,
  onSubmit,
  onClose,
  children,
  ...props
}: JustificationSheetProps) {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useAppForm({
    defaultValues: { reason: initialReason ?? null, note: '' },
    ...createSchemaValidation(justificationSchema),
    onSubmit({ value }) {
      setRequestError(null);
      return onSubmit(justificationSchema.parse(value)).then(onClose, setRequestError);
    },
  });
  const options = reportReasonSchema.options.map((value) => ({
    value,
    ...t(`moderation.reasons.${value}`, { returnObjects: true }),
  }));

  async function requestClose() {
    if (form.state.values.note === '' || (await confirmDiscardChanges())) onClose();
  }

  const footer = (
    <form.AppForm>
      {requestError !== null && <Banner tone="error" title={getCommunityErrorMessage(requestError)} />}
      <form.SubmitButton label={submitLabel} tone={isDestructive ? 'error' : 'accent'} />
    </form.AppForm>
  );
  return (
    <Sheet isOpen footer={footer} onClose={requestClose} {...props}>
      <form.AppField name="reason">
        {({ state, handleChange }) => (
          <FieldFrame
            label={t('moderation.reason')}
            isLabelHidden
            error={state.meta.isValid ? undefined : t('moderation.reasonRequired')}
          >
            <OptionGroup label={t('moderation.reason')} options={options} value={state.value} onChange={handleChange} />
          </FieldFrame>
        )}
      </form.AppField>
      <form.AppField name="note">{(field) => <field.TextField label={noteLabel} multiline />}</form.AppField>
      {children}
    </Sheet>
  );
}

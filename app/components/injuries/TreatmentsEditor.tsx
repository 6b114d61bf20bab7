import { MAX_TREATMENTS, type Treatment } from '@ironweek/core/injuries/schemas';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TreatmentSheet } from './TreatmentSheet';
import { TreatmentTimeline } from './TreatmentTimeline';

interface TreatmentsEditorProps {
  treatments: readonly Treatment[];
  onChange: (treatments: Treatment[]) => void;
}

export function TreatmentsEditor({ treatments, onChange }: TreatmentsEditorProps) {
  const { t } = useTranslation();
  // An index past the end adds a treatment.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceTreatment(index: number, treatment: Treatment | null) {
    onChange([...treatments.slice(0, index), ...(treatment ? [treatment] : []), ...treatments.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('injuries.treatments.title')} />
      <Card>
        <Column gap="md">
          {treatments.length > 0 ? (
            <TreatmentTimeline treatments={treatments} onEdit={setEditedIndex} />
          ) : (
            <Text color="textSecondary">{t('injuries.treatments.empty')}</Text>
          )}
          <Button
            variant="tinted"
            size="medium"
            icon={Plus}
            label={t('injuries.treatments.add')}
            disabled={treatments.length >= MAX_TREATMENTS}
            onPress={() => setEditedIndex(treatments.length)}
          />
        </Column>
      </Card>
      {editedIndex !== null && (
        <TreatmentSheet
          treatment={treatments[editedIndex]}
          onClose={() => setEditedIndex(null)}
          onSubmit={(treatment) => replaceTreatment(editedIndex, treatment)}
        />
      )}
    </Column>
  );
}

import type { BodyArea } from '@ironweek/core/exercises/taxonomy';
import PersonStanding from '@lucide/icons/icons/person-standing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { ListRow } from '../common/ListRow';
import { BodyAreaMap } from '../exercises/BodyAreaMap';
import { getBodyAreaLabel } from '../exercises/exercise-labels';

interface BodyAreaFieldProps {
  value: BodyArea | null;
  isMissing: boolean;
  onChange: (bodyArea: BodyArea) => void;
}

/** The body map. It starts collapsed when an area is already chosen. */
export function BodyAreaField({ value, isMissing, onChange }: BodyAreaFieldProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(value === null);
  return (
    <FieldFrame label={t('injuries.form.bodyArea')} error={isMissing ? t('injuries.form.bodyAreaRequired') : undefined}>
      {isExpanded || value === null ? (
        <BodyAreaMap selected={value} onSelect={onChange} />
      ) : (
        <Card padding="none">
          <ListRow
            icon={PersonStanding}
            title={getBodyAreaLabel(value)}
            value={t('injuries.form.changeArea')}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      )}
    </FieldFrame>
  );
}

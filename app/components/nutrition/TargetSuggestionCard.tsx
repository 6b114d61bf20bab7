import type { Macros } from '@ironweek/core/nutrition/schemas';
import {
  AGE_GROUPS,
  DEFAULT_BODYWEIGHT_KG,
  MIN_SAFE_KCAL,
  SEXES,
  suggestTargets,
} from '@ironweek/core/nutrition/targets';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestBodyweightKg } from '../../hooks/use-nutrition-targets';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatKcal } from '../../locales/nutrition-formats';
import { useUser } from '../../store/account';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { MacroSummary } from './MacroSummary';

const SEX_OPTIONS = ['unspecified', ...SEXES] as const;

export function TargetSuggestionCard({ onApply }: { onApply: (targets: Macros) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const loggedWeightKg = useLatestBodyweightKg();
  const [sex, setSex] = useState<(typeof SEX_OPTIONS)[number]>('unspecified');
  const [ageGroup, setAgeGroup] = useState<(typeof AGE_GROUPS)[number]>('under60');
  const weightKg = loggedWeightKg ?? DEFAULT_BODYWEIGHT_KG;
  const weight = useWeightFormat().formatWeight(weightKg, 1);
  const targets = suggestTargets({ ...user, weightKg, ageGroup, sex: sex === 'unspecified' ? undefined : sex });

  return (
    <Card>
      <Column gap="md">
        <Column gap="xxs">
          <Text role="heading" variant="heading">
            {t('nutrition.targets.suggestion')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('nutrition.targets.basis', {
              goal: t(`taxonomy.goal.${user.goal}`),
              weight,
              count: user.trainingDaysPerWeek,
            })}
          </Text>
        </Column>
        <MacroSummary macros={targets} />
        {loggedWeightKg === undefined && (
          <Banner
            title={t('nutrition.targets.noWeight', { weight })}
            action={{ label: t('nutrition.targets.logWeight'), onPress: () => navigation.navigate('DailyMetrics') }}
          />
        )}
        <FieldFrame label={t('nutrition.targets.sex')}>
          <SegmentedControl
            label={t('nutrition.targets.sex')}
            options={SEX_OPTIONS.map((value) => ({ value, label: t(`nutrition.targets.sexes.${value}`) }))}
            value={sex}
            onChange={setSex}
          />
        </FieldFrame>
        <FieldFrame label={t('nutrition.targets.age')}>
          <SegmentedControl
            label={t('nutrition.targets.age')}
            options={AGE_GROUPS.map((value) => ({ value, label: t(`nutrition.targets.ageGroups.${value}`) }))}
            value={ageGroup}
            onChange={setAgeGroup}
          />
        </FieldFrame>
        <Button variant="tinted" size="medium" label={t('nutrition.targets.apply')} onPress={() => onApply(targets)} />
        <Text variant="caption" color="textSecondary">
          {t('nutrition.targets.method', { minimum: formatKcal(MIN_SAFE_KCAL) })}
        </Text>
      </Column>
    </Card>
  );
}

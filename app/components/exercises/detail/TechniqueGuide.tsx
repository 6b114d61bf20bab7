import type { CatalogExercise } from '@ironweek/catalog/exercises/catalog-exercise';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../../locales/number-formats';
import { sizes } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { MistakeNote } from '../demonstration/MistakeNote';

export function TechniqueGuide({ exercise }: { exercise: CatalogExercise }) {
  const { t } = useTranslation();

  return (
    <>
      <Column gap="sm">
        <SectionHeader title={t('exercises.detail.setup')} />
        <Card>
          <Column role="list" gap="md">
            {exercise.setupSteps.map((step, index) => (
              <Row key={step} role="listitem" gap="sm" align="flex-start">
                <Text variant="label" color="accent" align="center" style={styles.stepNumber}>
                  {formatNumber(index + 1)}
                </Text>
                <Text style={styles.step}>{step}</Text>
              </Row>
            ))}
          </Column>
        </Card>
      </Column>
      <ListGroup title={t('exercises.detail.mistakes')}>
        {exercise.mistakes.map((mistake) => (
          <MistakeNote key={mistake.description} {...mistake} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: sizes.icon }, step: { flex: 1 } });

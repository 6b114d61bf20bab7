import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import { radii } from '../../theme/tokens';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const SOURCES = ['strong', 'hevy', 'fitnotes'] as const;

/** Explains how to export a file from each supported app. */
export function ExportInstructions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('strong');
  const steps = [`${source}.open`, `${source}.export`, 'save'] as const;
  return (
    <>
      <SegmentedControl
        role="tab"
        label={t('transfer.start.source')}
        options={SOURCES.map((value) => ({ value, label: t(`transfer.formats.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      <Card>
        <Column gap="lg">
          {steps.map((step, index) => (
            <Row key={step} gap="md">
              <View style={styles.stepNumber}>
                <Text color="accent" weight="semibold" isFixedLayout>
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.stepText}>{t(`transfer.start.steps.${step}`)}</Text>
            </Row>
          ))}
        </Column>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepNumber: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  stepText: { flex: 1 },
}));

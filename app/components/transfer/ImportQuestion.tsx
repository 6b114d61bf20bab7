import { type ImportOptions, importOptionsSchema } from '@ironweek/core/transfer/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export interface OptionsProps {
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}

interface ImportQuestionProps extends OptionsProps {
  name: keyof ImportOptions;
  hint: string;
}

/** Asks for an option that the file does not determine. No answer is preselected. */
export function ImportQuestion({ name, hint, options, onChangeOptions }: ImportQuestionProps) {
  const { t } = useTranslation();
  const title = t(`transfer.options.${name}`);
  const values = importOptionsSchema.shape[name].unwrap().options;
  return (
    <Card tone={options[name] ? undefined : 'accent'}>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary">{hint}</Text>
        </Column>
        <Row role="radiogroup" aria-label={title} gap="sm" wrap>
          {values.map((value) => (
            <Pill
              key={value}
              role="radio"
              label={t(`transfer.options.values.${value}`)}
              isSelected={options[name] === value}
              onPress={() => onChangeOptions({ ...options, [name]: value })}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

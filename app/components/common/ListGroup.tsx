import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** An explanation below the rows. */
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  return (
    <Column gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <Card padding="none">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset={spacing.lg} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

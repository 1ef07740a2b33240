import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { Divider } from '../Divider';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A labeled card of rows with dividers between them. */
export function ListGroup({ title, footer, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? (
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <AppText variant="secondary" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  card: { gap: 0, paddingVertical: 0 },
  footer: { paddingHorizontal: SPACING.xs },
});

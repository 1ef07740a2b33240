import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { Button } from '../controls/Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean; testID?: string };
  testID?: string;
}

/** Also the error state: `text` names the cause and `action` retries. */
export function EmptyState({ icon, title, text, action, testID }: EmptyStateProps) {
  return (
    <Card style={styles.card} testID={testID}>
      <IconTile name={icon} size={56} isRound />
      <Column gap="xs">
        <AppText variant="cardTitle" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {text}
        </AppText>
      </Column>
      {action && <Button {...action} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl },
  button: { minWidth: 160, maxWidth: '100%', marginTop: SPACING.xs },
});

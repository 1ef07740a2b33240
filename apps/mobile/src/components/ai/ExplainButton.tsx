import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';

interface ExplainButtonProps {
  caption: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ExplainButton({ caption, ...buttonProps }: ExplainButtonProps) {
  return (
    <Column gap="sm">
      <Button label="Explain today's air" icon="sparkles" testID="explain-air" {...buttonProps} />
      <AppText variant="secondary" isCentered testID="explain-air-caption">
        {caption}
      </AppText>
    </Column>
  );
}

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Button } from '../controls/Button';

export function DiscardPrompt({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}) {
  return (
    <Card>
      <AppText variant="bodyStrong" role="alert">
        Discard your changes?
      </AppText>
      <Button label="Keep editing" variant="secondary" onPress={onKeep} />
      <Button label="Discard" variant="destructive" onPress={onDiscard} />
    </Card>
  );
}

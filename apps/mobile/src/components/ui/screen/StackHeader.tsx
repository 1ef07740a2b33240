import { goBack } from '../../../hooks/navigation';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../controls/IconButton';
import { Row } from '../Row';

export function StackHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Row gap="md">
      <IconButton icon="chevron-back" label="Back" onPress={goBack} testID="back" />
      <Column isFlexible>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
    </Row>
  );
}

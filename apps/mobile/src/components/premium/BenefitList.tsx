import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

const BENEFITS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'speedometer-outline',
    title: 'Your pollen limit',
    text: 'Learned from your check-ins',
  },
  {
    icon: 'thunderstorm-outline',
    title: 'Your week ahead',
    text: '7-day outlook and storm notices',
  },
  {
    icon: 'sparkles-outline',
    title: 'AI readings',
    text: 'Your morning and the air, in plain words',
  },
  {
    icon: 'heart-outline',
    title: 'Your body',
    text: 'Sleep and heart rate against your usual',
  },
];

export function BenefitList() {
  const isStacked = useIsStacked();
  return (
    <Column gap="md">
      {BENEFITS.map(({ icon, title, text }) => (
        <Row key={title} gap="md">
          {!isStacked && <IconTile name={icon} size={40} />}
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

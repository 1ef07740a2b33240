import { FOOD_GROUPS, listFoodGroups } from '@catkin/core/foods';
import type { Allergen } from '@catkin/core/pollen';
import { useState } from 'react';

import { ALLERGEN_LABELS } from '../../format/labels';
import { formatAllergens } from '../../format/snapshot-text';
import { capitalize } from '../../format/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Column } from '../ui/Column';
import { TextButton } from '../ui/controls/TextButton';
import { Row } from '../ui/Row';

export function FoodsCard({ allergens }: { allergens: readonly Allergen[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedGroups = listFoodGroups(allergens);
  const otherGroups = FOOD_GROUPS.filter((group) => !selectedGroups.includes(group));
  const groups = isExpanded ? [...selectedGroups, ...otherGroups] : selectedGroups;

  return (
    <Card testID="foods">
      <CardHeader title="Foods some people notice" />
      {groups.length === 0 && (
        <AppText color="secondaryText">
          Our list has no foods for {formatAllergens(allergens)}.
        </AppText>
      )}
      {groups.map(({ allergen, foods }) => (
        <Column key={allergen} gap="sm" accessible>
          <AppText variant="label">With {ALLERGEN_LABELS[allergen].toLowerCase()} pollen</AppText>
          <Row gap="xs" canWrap>
            {foods.map((food) => (
              <Badge key={food} label={capitalize(food)} tone="none" />
            ))}
          </Row>
        </Column>
      ))}
      {groups.length > 0 && (
        <AppText variant="caption">
          It is usually an itchy mouth from the raw food. Anything beyond the mouth needs urgent
          care.
        </AppText>
      )}
      {otherGroups.length > 0 && (
        <TextButton
          label={isExpanded ? 'Show only mine' : 'Show other pollens'}
          onPress={() => setIsExpanded(!isExpanded)}
          testID="foods-toggle"
        />
      )}
    </Card>
  );
}

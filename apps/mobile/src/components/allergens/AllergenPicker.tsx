import { TREE_PLANTS, WEED_PLANTS, type Allergen } from '@catkin/core/pollen';
import { useState } from 'react';

import { ALLERGEN_LABELS } from '../../format/labels';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/controls/Chip';
import { TextButton } from '../ui/controls/TextButton';
import { Row } from '../ui/Row';

/** The provider reports these only outside the US. */
const NON_US_TREES: Allergen[] = [
  'hazel',
  'olive',
  'cypress_pine',
  'japanese_cedar',
  'japanese_cypress',
];

const CHIP_LABELS: Record<Allergen, string> = {
  ...ALLERGEN_LABELS,
  tree: 'All trees',
  weed: 'All weeds',
};

interface AllergenPickerProps {
  selection: Allergen[];
  onToggle: (allergen: Allergen) => void;
}

export function AllergenPicker({ selection, onToggle }: AllergenPickerProps) {
  const [showsAllTrees, setShowsAllTrees] = useState(() =>
    selection.some((allergen) => NON_US_TREES.includes(allergen)),
  );
  const trees = TREE_PLANTS.filter((tree) => showsAllTrees || !NON_US_TREES.includes(tree));

  const renderChips = (allergens: Allergen[]) => (
    <Row canWrap>
      {allergens.map((allergen) => (
        <Chip
          key={allergen}
          label={CHIP_LABELS[allergen]}
          isSelected={selection.includes(allergen)}
          onPress={() => onToggle(allergen)}
          testID={`allergen-${allergen}`}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Card>
        <Row isSpread canWrap>
          <AppText variant="label" role="heading">
            Trees
          </AppText>
          {!showsAllTrees && (
            <TextButton label="More trees" onPress={() => setShowsAllTrees(true)} />
          )}
        </Row>
        {renderChips(['tree', ...trees])}
      </Card>
      <Card>
        <AppText variant="label" role="heading">
          Grasses and weeds
        </AppText>
        {renderChips(['grass', 'weed', ...WEED_PLANTS])}
      </Card>
    </>
  );
}

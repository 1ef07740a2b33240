import { buildPollenBreakdown, type PollenRow } from '@catkin/core/forecast';
import { getPollenType, type Allergen, type PollenLevels } from '@catkin/core/pollen';
import { Fragment } from 'react';

import { ALLERGEN_LABELS } from '../../format/labels';
import { formatAllergens } from '../../format/snapshot-text';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Banner } from '../ui/feedback/Banner';
import { LevelRow } from '../ui/meters/LevelRow';

interface PollenBreakdownProps {
  levels: PollenLevels;
  allergens: readonly Allergen[];
  isStale: boolean;
}

function getRowNote({ allergen, usesTypeValue }: PollenRow): string | undefined {
  if (!usesTypeValue) return undefined;
  return `Not reported here. This is the ${getPollenType(allergen)} level.`;
}

/** One day's types and plants, the user's allergens first. The parent sets the gap between rows. */
export function PollenBreakdown({ levels, allergens, isStale }: PollenBreakdownProps) {
  const { selected, otherTypes, otherPlants, absentPlants } = buildPollenBreakdown(
    levels,
    allergens,
  );
  const sections = [
    { title: 'Your allergens', rows: selected },
    { title: 'By type', rows: otherTypes },
    { title: 'Plants in the air', rows: otherPlants },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {levels.estimated && (
        <Banner
          icon="information-circle-outline"
          text="These levels are estimates, based on nearby days."
          testID="pollen-estimate"
        />
      )}
      {sections.map(({ title, rows }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <AppText variant="label" role="heading">
            {title}
          </AppText>
          {rows.map((row) => (
            <LevelRow
              key={row.allergen}
              label={ALLERGEN_LABELS[row.allergen]}
              upi={row.upi}
              note={getRowNote(row)}
              isStale={isStale}
              testID={`pollen-row-${row.allergen}`}
            />
          ))}
        </Fragment>
      ))}
      {absentPlants.length > 0 && (
        <AppText variant="secondary">
          <AppText variant="secondaryStrong" color="secondaryText">
            None in the air:{' '}
          </AppText>
          {formatAllergens(absentPlants)}
        </AppText>
      )}
    </>
  );
}

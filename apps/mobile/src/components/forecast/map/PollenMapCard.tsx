import { getMapValue, groupStatesByValue } from '@catkin/core/forecast';
import { getPollenType, POLLEN_TYPES, type PollenType } from '@catkin/core/pollen';
import { useState } from 'react';

import usStates from '../../../data/us-states.json';
import { describeMapLayer, summarizeStateGroups } from '../../../format/forecast/map-text';
import { ALLERGEN_LABELS, POLLEN_CREDIT } from '../../../format/labels';
import { useMapLayer } from '../../../hooks/forecast/use-pollen-map';
import { useLocation, useSetting } from '../../../hooks/use-settings';
import { useToday } from '../../../hooks/use-time';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CardHeader } from '../../ui/CardHeader';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { TextButton } from '../../ui/controls/TextButton';
import { MapLegend } from './MapLegend';
import { StateListSheet } from './StateListSheet';
import { UsMap } from './UsMap';
import { UserStateRow } from './UserStateRow';

const TYPE_OPTIONS = POLLEN_TYPES.map((value) => ({ value, label: ALLERGEN_LABELS[value] }));

export function PollenMapCard() {
  const today = useToday();
  const stateCode = useLocation()?.stateCode;
  const [firstAllergen = 'tree'] = useSetting('allergens');
  const [chosenType, setChosenType] = useState<PollenType | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  const type = chosenType ?? getPollenType(firstAllergen);
  const layer = useMapLayer(type);
  const groups = layer ? groupStatesByValue(layer, usStates.states) : [];
  const userState = usStates.states.find(({ code }) => code === stateCode);
  const subject = `${ALLERGEN_LABELS[type]} pollen by state`;
  const caption = layer ? describeMapLayer(layer, today) : 'Loading…';

  return (
    <Card testID="pollen-map">
      <CardHeader title="Across the US" subtitle={caption}>
        {layer && (
          <TextButton
            label="List"
            icon="list"
            onPress={() => setIsListOpen(true)}
            testID="map-list-open"
          />
        )}
      </CardHeader>
      <SegmentedControl
        label="Pollen type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={setChosenType}
        testID="map-type"
      />
      <UsMap
        layer={layer}
        markedState={userState}
        label={`Map of ${subject.toLowerCase()}. ${caption}. ${summarizeStateGroups(groups)}`}
      />
      {layer && (
        <>
          <MapLegend kind={layer.kind} hasMissing={groups.some(({ value }) => value === null)} />
          {userState && (
            <UserStateRow
              name={userState.name}
              value={getMapValue(layer, userState.code)}
              kind={layer.kind}
            />
          )}
          {layer.kind !== 'typical' && <AppText variant="caption">{POLLEN_CREDIT}</AppText>}
          {isListOpen && (
            <StateListSheet
              title={subject}
              caption={caption}
              kind={layer.kind}
              groups={groups}
              onClose={() => setIsListOpen(false)}
            />
          )}
        </>
      )}
    </Card>
  );
}

import { buildLocation, getLocationKey, type Place } from '@catkin/core/location';

import { useLocation } from '../../hooks/use-settings';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';

interface PlaceListProps {
  title?: string;
  places: Place[];
  onSelect: (place: Place) => void;
  rowTestID: string;
}

export function PlaceList({ title, places, onSelect, rowTestID }: PlaceListProps) {
  const location = useLocation();
  const activeKey = location && getLocationKey(location);
  return (
    <ListGroup title={title}>
      {places.map((place) => {
        const key = getLocationKey(buildLocation(place));
        return (
          <ListRow
            key={place.name + key}
            title={place.stateCode ? `${place.name}, ${place.stateCode}` : place.name}
            hint={place.countryName}
            onPress={() => onSelect(place)}
            testID={rowTestID}
          >
            {key === activeKey ? <Icon name="checkmark-circle" color="accent" /> : null}
          </ListRow>
        );
      })}
    </ListGroup>
  );
}

import type { Place } from '@catkin/core/location';

import { goBack } from '../../hooks/navigation';
import { useApp } from '../../hooks/use-app';
import { useGps } from '../../hooks/use-gps';
import { useSetting } from '../../hooks/use-settings';
import { selectPlace } from '../../services/settings/location';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';
import { CitySearch } from './CitySearch';
import { GpsFailureBanner } from './GpsFailureBanner';
import { PlaceList } from './PlaceList';

export function LocationScreen() {
  const app = useApp();
  const gps = useGps(goBack);
  const isGpsMode = useSetting('locationMode') === 'gps';
  const recentPlaces = useSetting('recentPlaces');

  function handleSelect(place: Place) {
    void selectPlace(app, place).then((isSaved) => isSaved && goBack());
  }

  return (
    <Screen>
      <StackHeader title="Your place" />
      {gps.failure && <GpsFailureBanner failure={gps.failure} />}
      <CitySearch onSelect={handleSelect}>
        <ListGroup>
          <ListRow
            icon="navigate-outline"
            title="Use my location"
            hint={gps.isLocating ? 'Finding you…' : 'Rounded to about 1 km'}
            onPress={gps.requestPosition}
            testID="location-gps"
          >
            {isGpsMode ? <Icon name="checkmark-circle" color="accent" /> : null}
          </ListRow>
        </ListGroup>
        {recentPlaces.length > 0 && (
          <PlaceList
            title="Recent"
            places={recentPlaces}
            onSelect={handleSelect}
            rowTestID="recent-city"
          />
        )}
      </CitySearch>
    </Screen>
  );
}

import type { Place } from '@catkin/core/location';
import { useState } from 'react';

import { useApp } from '../../hooks/use-app';
import { useGps } from '../../hooks/use-gps';
import { selectPlace } from '../../services/settings/location';
import { CitySearch } from '../location/CitySearch';
import { GpsFailureBanner } from '../location/GpsFailureBanner';
import { Button } from '../ui/controls/Button';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { LocationIllustration } from './LocationIllustration';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function LocationStep({ onNext, ...step }: StepProps) {
  const app = useApp();
  const gps = useGps(onNext);
  const [isManual, setIsManual] = useState(false);

  function handleSelect(place: Place) {
    void selectPlace(app, place).then((isSaved) => isSaved && onNext());
  }

  const renderGpsButton = (variant: 'primary' | 'secondary') => (
    <Button
      label="Use my location"
      icon="navigate"
      variant={variant}
      isBusy={gps.isLocating}
      onPress={gps.requestPosition}
      testID="location-gps"
    />
  );

  if (isManual || gps.failure) {
    return (
      <OnboardingStep {...step} title="Find your city" text="The search runs on your phone.">
        {gps.failure && <GpsFailureBanner failure={gps.failure} />}
        <CitySearch autoFocus onSelect={handleSelect}>
          {renderGpsButton('secondary')}
        </CitySearch>
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      {...step}
      title="Where are you?"
      text="Pollen and air change from town to town."
      illustration={<LocationIllustration />}
      footer={
        <>
          {renderGpsButton('primary')}
          <Button
            label="Choose a city"
            variant="plain"
            onPress={() => setIsManual(true)}
            testID="location-manual"
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="scan-outline"
          title="Rounded to about 1 km"
          hint="Approximate location works just as well"
        />
        <ListRow
          icon="cloud-download-outline"
          title="Only to fetch conditions"
          hint="It is sent without a name or a device ID"
        />
        <ListRow
          icon="eye-off-outline"
          title="Only while the app is open"
          hint="Never in the background"
        />
      </ListGroup>
    </OnboardingStep>
  );
}

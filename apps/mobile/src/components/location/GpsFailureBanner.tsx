import { useApp } from '../../hooks/use-app';
import type { GpsFailure } from '../../hooks/use-gps';
import { Banner } from '../ui/feedback/Banner';

export function GpsFailureBanner({ failure }: { failure: GpsFailure }) {
  const { device } = useApp();
  if (failure === 'unavailable') {
    return (
      <Banner
        icon="locate-outline"
        text="Your phone couldn't find where you are. Search for your city instead."
        testID="gps-failure"
      />
    );
  }
  return (
    <Banner
      icon="location-outline"
      text="Location access is off. Searching for your city works just as well."
      action={{ label: 'Settings', onPress: () => void device.openSystemSettings() }}
      testID="gps-failure"
    />
  );
}

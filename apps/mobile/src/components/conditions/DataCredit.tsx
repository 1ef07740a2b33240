import { AIR_AND_WEATHER_CREDIT, POLLEN_CREDIT } from '../../format/labels';
import { AppText } from '../ui/AppText';

export function DataCredit() {
  return (
    <AppText variant="caption" isCentered>{`${POLLEN_CREDIT}\n${AIR_AND_WEATHER_CREDIT}`}</AppText>
  );
}

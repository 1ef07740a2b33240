import { FEELINGS } from '@catkin/core/journal';
import { useLocalSearchParams } from 'expo-router';

import { ConfirmCheckInScreen } from '../src/components/voice/ConfirmCheckInScreen';

/** Any page or app can open this link, so its `feeling` only preselects a button. */
export default function CheckInRoute() {
  const params = useLocalSearchParams();
  const feeling = FEELINGS.find((candidate) => candidate === params.feeling) ?? null;
  return <ConfirmCheckInScreen key={feeling} initialFeeling={feeling} />;
}

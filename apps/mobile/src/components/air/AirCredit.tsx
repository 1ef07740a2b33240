import { StyleSheet } from 'react-native';

import { AIR_AND_WEATHER_CREDIT } from '../../format/labels';
import { useApp } from '../../hooks/use-app';
import { reportFailure } from '../../services/snackbar';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';

const PROVIDER_URL = 'https://open-meteo.com/';
const MODEL_NOTE = 'Values come from a regional model, not a monitor.';

export function AirCredit() {
  const app = useApp();
  const openProvider = () =>
    void reportFailure(app, app.device.openUrl(PROVIDER_URL), "Couldn't open the link.");
  return (
    <Touchable
      role="link"
      aria-label={`${MODEL_NOTE} ${AIR_AND_WEATHER_CREDIT}`}
      onPress={openProvider}
      style={styles.link}
      testID="air-credit"
    >
      <AppText variant="caption">
        {MODEL_NOTE}{' '}
        <AppText variant="caption" style={styles.credit}>
          {AIR_AND_WEATHER_CREDIT}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  credit: { textDecorationLine: 'underline' },
});

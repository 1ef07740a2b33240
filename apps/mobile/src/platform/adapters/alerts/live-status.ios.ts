import { createURL } from 'expo-linking';
import { createLiveActivity, type LiveActivityFactory } from 'expo-widgets';
import { AppState } from 'react-native';

import {
  buildLiveActivityProps,
  type LiveActivityProps,
} from '../../../widgets/live-status/live-activity-props';
import { PollenLiveActivity } from '../../../widgets/live-status/PollenLiveActivity';
import type { LiveStatus } from '../../live-status';

let factory: LiveActivityFactory<LiveActivityProps> | undefined;

/** Created on first use, because creation writes the layout to the app group's storage. */
function getFactory(): LiveActivityFactory<LiveActivityProps> {
  return (factory ??= createLiveActivity('PollenStatus', PollenLiveActivity));
}

export const liveStatus: LiveStatus = {
  async show(content) {
    const props = buildLiveActivityProps(content);
    const staleDate = new Date(content.expiresAtMs);
    const [activity] = getFactory().getInstances();
    if (activity) {
      await activity.update(props, staleDate);
    } else if (AppState.currentState !== 'background') {
      // iOS refuses to start an activity from the background.
      getFactory().start(props, createURL('/pollen'), staleDate);
    }
  },

  async end() {
    const activities = getFactory().getInstances();
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

import type { Fakes } from './fakes/create-fakes';

function hasState(fake: object): fake is { state: StoreApi<object> } {
  return 'state' in fake;
}

/** Restores each fake's `state` from the key `dev:<name>`, and stores it there on every change. */
export async function persistFakes(fakes: Fakes): Promise<void> {
  await Promise.all(
    Object.entries<object>(fakes).map(async ([name, fake]) => {
      if (!hasState(fake)) return;
      const key = `dev:${name}`;
      const text = await AsyncStorage.getItem(key);
      if (text !== null) fake.state.setState(JSON.parse(text) as object);
      fake.state.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(state)));
    }),
  );
}

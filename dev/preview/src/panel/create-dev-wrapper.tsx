import { PALETTES } from '@catkin/mobile/src/constants/colors';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Fakes } from '../fakes/create-fakes';
import { persistFakes } from '../persist-fakes';
import { DevPanel } from './DevPanel';

/** Holds the app until the fakes are restored, and adds the panel's handle in the right gutter. */
export function createDevWrapper(fakes: Fakes) {
  const restoration = persistFakes(fakes);

  return function DevWrapper({ children }: PropsWithChildren) {
    const [isRestored, setIsRestored] = useState(false);
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
      void restoration.then(() => setIsRestored(true));
    }, []);

    if (!isRestored) return null;
    return (
      <View style={styles.root}>
        {children}
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
          testID="dev-panel-open"
        >
          <View style={styles.grip} />
        </Pressable>
        {isOpen && <DevPanel fakes={fakes} onClose={() => setIsOpen(false)} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 18,
    height: 56,
    alignItems: 'flex-end',
  },
  grip: {
    flex: 1,
    width: 5,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: PALETTES.light.tones.none.fill,
  },
});

import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useApp } from '../../hooks/use-app';
import { RootMetricsProvider } from '../../hooks/use-layout';
import { createStylesHook } from '../../hooks/use-theme';

export function MeasuredRoot({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const fontScale = useApp().device.getFontScale();
  const metrics = useMemo(() => ({ width, height, fontScale }), [fontScale, height, width]);

  return (
    <View style={styles.root} onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}>
      <RootMetricsProvider value={metrics}>{children}</RootMetricsProvider>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));

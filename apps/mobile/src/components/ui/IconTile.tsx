import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useColors } from '../../hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone = 'accent', size = 44, isRound }: IconTileProps) {
  const backgroundColor = useColors().tones[tone].tint;
  const borderRadius = isRound ? RADII.pill : RADII.control;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

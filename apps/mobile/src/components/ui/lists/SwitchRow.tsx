import { Switch } from 'react-native';

import { useColors } from '../../../hooks/use-theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'hint' | 'icon' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, testID, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.tones.none.fill }}
        testID={testID}
        {...thumbColors}
      />
    </ListRow>
  );
}

import type { Settings } from '@catkin/core/settings';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useApp } from '../../hooks/use-app';
import { useSetting } from '../../hooks/use-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { Column } from '../ui/Column';
import { SegmentedControl } from '../ui/controls/SegmentedControl';
import { ListRow, type ListRowProps } from '../ui/lists/ListRow';

type ChoiceKey = 'units' | 'timeFormat' | 'appearance';

interface ChoiceRowProps<Key extends ChoiceKey> extends Pick<
  ListRowProps,
  'icon' | 'title' | 'hint'
> {
  settingKey: Key;
  options: readonly { value: Settings[Key]; label: string }[];
  testID: string;
}

/** A row that edits one setting with a few fixed values. */
export function ChoiceRow<Key extends ChoiceKey>({
  settingKey,
  options,
  testID,
  ...rowProps
}: ChoiceRowProps<Key>) {
  const app = useApp();
  const value = useSetting(settingKey);
  return (
    <Column style={styles.choice}>
      <ListRow {...rowProps} />
      <SegmentedControl
        label={rowProps.title}
        options={options}
        value={value}
        onChange={(selected) => void updateSettings(app, { [settingKey]: selected })}
        testID={testID}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: SPACING.lg } });

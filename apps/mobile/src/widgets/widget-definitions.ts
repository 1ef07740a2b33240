import type { Widget } from 'react-native-android-widget';

export const WIDGET_NAMES = {
  home: 'HomeWidget',
  lockScreen: 'LockScreenWidget',
  small: 'SmallWidget',
  large: 'LargeWidget',
} as const;

export const IOS_WIDGETS = [
  {
    name: WIDGET_NAMES.home,
    displayName: "Today's grade",
    description: 'Your grade and top pollen. The large size adds a one-tap check-in.',
    ios: {
      supportedFamilies: ['systemSmall', 'systemLarge'],
      initialLayout: './src/widgets/ios/HomeWidget.tsx',
    },
  },
  {
    name: WIDGET_NAMES.lockScreen,
    displayName: 'Grade at a glance',
    description: 'Your grade and top pollen on the Lock Screen.',
    ios: {
      supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
      initialLayout: './src/widgets/ios/LockScreenWidget.tsx',
    },
  },
];

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60_000;

export const ANDROID_WIDGETS: Widget[] = [
  {
    name: WIDGET_NAMES.small,
    label: "Today's grade",
    description: 'Your grade and top pollen.',
    previewImage: './assets/widget-preview-small.png',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  },
  {
    name: WIDGET_NAMES.large,
    label: 'Grade and check-in',
    description: 'Your grade, the best time outside and a one-tap check-in.',
    previewImage: './assets/widget-preview-large.png',
    minWidth: '250dp',
    minHeight: '280dp',
    targetCellWidth: 4,
    targetCellHeight: 3,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  },
];

import type { IconName } from '../ui/Icon';

export interface ShortcutGuide {
  id: 'widgets' | 'voice';
  icon: IconName;
  title: string;
  hint: string;
  sections: { title: string; footer?: string; rows: { title: string; hint: string }[] }[];
}

const LARGE_WIDGET_NOTE =
  'The large widget adds the best time outside, tomorrow’s trend and a one-tap check-in.';

/** The phrases match app-intents/AppShortcuts.swift. */
export const IOS_GUIDES: ShortcutGuide[] = [
  {
    id: 'widgets',
    icon: 'grid-outline',
    title: 'Widgets',
    hint: 'Home Screen, Lock Screen and StandBy',
    sections: [
      {
        title: 'How to add one',
        footer: LARGE_WIDGET_NOTE,
        rows: [
          {
            title: 'Home Screen',
            hint: 'Touch and hold an empty spot, tap Edit or +, then add a widget and search for Catkin.',
          },
          {
            title: 'Lock Screen',
            hint: 'Touch and hold the Lock Screen, tap Customize, then tap the widget area and pick Catkin.',
          },
          {
            title: 'StandBy',
            hint: 'While your iPhone charges on its side, touch and hold a widget, tap + and pick Catkin.',
          },
        ],
      },
    ],
  },
  {
    id: 'voice',
    icon: 'mic-outline',
    title: 'Siri',
    hint: 'Hear your grade or check in by voice',
    sections: [
      {
        title: 'What to say',
        footer: 'These are in the Shortcuts app too, with nothing to set up.',
        rows: [
          { title: '“What’s my Catkin grade?”', hint: 'Siri reads today’s grade, pollen and air.' },
          { title: '“Tell Catkin I feel rough”', hint: 'Checks you in. Good and okay work too.' },
          { title: '“Check in with Catkin”', hint: 'Siri asks how you feel.' },
        ],
      },
    ],
  },
];

/** The phrases match the labels in plugins/with-android-shortcuts.ts. */
export const ANDROID_GUIDES: ShortcutGuide[] = [
  {
    id: 'widgets',
    icon: 'grid-outline',
    title: 'Widgets',
    hint: 'Your grade on the Home screen',
    sections: [
      {
        title: 'How to add one',
        footer: LARGE_WIDGET_NOTE,
        rows: [
          {
            title: 'Open the widget list',
            hint: 'Touch and hold an empty spot, then tap Widgets.',
          },
          { title: 'Pick a size', hint: 'Find Catkin and drag a widget to your Home screen.' },
        ],
      },
    ],
  },
  {
    id: 'voice',
    icon: 'mic-outline',
    title: 'Voice and shortcuts',
    hint: 'Go straight to your grade or a check-in',
    sections: [
      {
        title: 'What to say',
        footer: 'Not every assistant supports these.',
        rows: [
          { title: '“Open today’s grade on Catkin”', hint: 'Opens Today.' },
          {
            title: '“Open rough check-in on Catkin”',
            hint: 'One tap confirms it. Good and okay work too.',
          },
        ],
      },
      {
        title: 'Without speaking',
        rows: [
          {
            title: 'Touch and hold the Catkin icon',
            hint: 'Tap a shortcut, or drag it to your Home screen.',
          },
        ],
      },
    ],
  },
];

import { WELLNESS_NOTICE } from '../../../format/labels';
import { useApp } from '../../../hooks/use-app';
import { DocumentScreen, type DocumentSection } from './DocumentScreen';

const SECTIONS: DocumentSection[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'What stays on your phone',
    markdown: `
Your check-ins, notes, routine and health history are stored only here. They are left out of your
phone's cloud backup, so save a backup from Settings before you change phones.

Alerts are made on your phone too, and none of them shows how you felt.

**Delete all data** in Settings removes everything Catkin has stored. It does not cancel a
subscription.`,
  },
  {
    icon: 'location-outline',
    title: 'Your location',
    markdown: `
To fetch conditions, Catkin sends its server your time zone and a position rounded to about 1 km.
The server rounds it again, to about 10 km, before it asks the data providers.

No device identifier is sent, and the server stores nothing about you. Catkin reads your position
only while it is open, and you can pick a city instead.`,
  },
  {
    icon: 'sparkles-outline',
    title: 'AI readings',
    markdown: `
AI is off until you agree, and its text is always labeled. With it on, a short summary goes to the
AI provider, who may keep it:

- Your allergens, the grade, and the pollen, air and weather numbers.
- If you connected health data, your sleep, HRV and resting heart rate with their usual levels.

Your location, notes and symptoms are never sent. You can turn AI off in Settings at any time.`,
  },
  {
    icon: 'heart-outline',
    title: 'Wellness notice',
    markdown: `
${WELLNESS_NOTICE}

Ask a doctor or pharmacist about symptoms and medicines. If you have trouble breathing, get
emergency help right away.`,
  },
];

export function PrivacyScreen() {
  const { privacyUrl, termsUrl } = useApp().appInfo;
  const legalSection: DocumentSection = {
    icon: 'document-text-outline',
    title: 'The full text',
    markdown: `Read the [privacy policy](<${privacyUrl}>) and the [terms of use](<${termsUrl}>).`,
  };
  return (
    <DocumentScreen
      title="Privacy and wellness"
      summary="Catkin has no accounts, ads or tracking. Your journal stays on this phone unless you share it."
      sections={[...SECTIONS, legalSection]}
      testID="privacy-screen"
    />
  );
}

import type { Allergen } from '@catkin/core/pollen';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AlertsStep } from './AlertsStep';
import { AllergensStep } from './AllergensStep';
import { LocationStep } from './LocationStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'allergens', 'location', 'alerts'] as const;

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const [allergens, setAllergens] = useState<Allergen[]>([]);

  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index]);

  const step = {
    progress: { index, count: STEPS.length },
    onBack: () => setIndex(index - 1),
    onNext: () => setIndex(index + 1),
  };
  switch (STEPS[index]) {
    case 'allergens':
      return <AllergensStep {...step} selection={allergens} onChange={setAllergens} />;
    case 'location':
      return <LocationStep {...step} />;
    case 'alerts':
      return <AlertsStep {...step} />;
    default:
      return <WelcomeStep {...step} />;
  }
}

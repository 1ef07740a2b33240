import { POLLEN_TYPES, toggleAllergen, type Allergen } from '@catkin/core/pollen';

import { useApp } from '../../hooks/use-app';
import { updateSettings } from '../../services/settings/update-settings';
import { AllergenPicker } from '../allergens/AllergenPicker';
import { Button } from '../ui/controls/Button';
import { OnboardingStep, type StepProps } from './OnboardingStep';

interface AllergensStepProps extends StepProps {
  selection: Allergen[];
  onChange: (selection: Allergen[]) => void;
}

export function AllergensStep({ selection, onChange, onNext, ...step }: AllergensStepProps) {
  const app = useApp();

  function saveAllergens(allergens: Allergen[]) {
    onChange(allergens);
    void updateSettings(app, { allergens }).then((isSaved) => isSaved && onNext());
  }

  return (
    <OnboardingStep
      {...step}
      title="What sets you off?"
      text="Your grade follows the pollens you pick. You can change them any time."
      footer={
        <>
          <Button
            label="Continue"
            isDisabled={selection.length === 0}
            onPress={() => saveAllergens(selection)}
            testID="onboarding-next"
          />
          <Button
            label="I'm not sure yet"
            variant="plain"
            onPress={() => saveAllergens([...POLLEN_TYPES])}
          />
        </>
      }
    >
      <AllergenPicker
        selection={selection}
        onToggle={(allergen) => onChange(toggleAllergen(selection, allergen))}
      />
    </OnboardingStep>
  );
}

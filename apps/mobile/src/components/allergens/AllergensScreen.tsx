import { useApp } from '../../hooks/use-app';
import { useSetting } from '../../hooks/use-settings';
import { toggleSelectedAllergen } from '../../services/settings/allergens';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';
import { AllergenPicker } from './AllergenPicker';

export function AllergensScreen() {
  const app = useApp();
  const allergens = useSetting('allergens');
  return (
    <Screen>
      <StackHeader title="Your allergens" />
      <AppText color="secondaryText">
        Today and the forecast follow the pollens you pick. Past days keep the grade they had.
      </AppText>
      <AllergenPicker
        selection={allergens}
        onToggle={(allergen) => void toggleSelectedAllergen(app, allergen)}
      />
    </Screen>
  );
}

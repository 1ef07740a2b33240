import { toggleAllergen, type Allergen } from '@catkin/core/pollen';

import type { AppContext } from '../app-context';
import { showSnackbar } from '../snackbar';
import { updateSettings } from './update-settings';

/** Keeps the last allergen, because a grade needs one. */
export function toggleSelectedAllergen(app: AppContext, allergen: Allergen): Promise<boolean> {
  return updateSettings(app, (settings) => {
    const allergens = toggleAllergen(settings.allergens, allergen);
    if (allergens.length > 0) return { allergens };
    showSnackbar(app, { text: 'Pick another pollen first. Your grade needs at least one.' });
    return {};
  });
}

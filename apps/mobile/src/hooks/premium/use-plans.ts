import { sortPlans, type Plan } from '@catkin/core/billing';
import { useEffect, useState } from 'react';

import { useApp } from '../use-app';

/** The store's plans, longest period first. `plans` is null while loading, empty on a failure. */
export function usePlans() {
  const { billing } = useApp();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (loadedPlans) => setPlans(sortPlans(loadedPlans)),
      (error: unknown) => {
        console.warn('plans could not be loaded', error);
        setPlans([]);
      },
    );
  }, [billing, isLoading]);

  return { plans, retry: () => setPlans(null) };
}

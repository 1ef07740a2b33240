import { useStore } from 'zustand';

import { PURCHASE_MODES } from '../../fakes/FakeBilling';
import { ModePicker, PanelSection, type SectionProps } from '../PanelSection';

const SLOW_DELAY_MS = 3000;

export function BillingSection({ fakes: { billing, clock } }: SectionProps) {
  const { expiresAtMs, isRestoreRequired, purchaseMode, isReachable, delayMs } = useStore(
    billing.state,
  );
  const isExpired = expiresAtMs === null || expiresAtMs <= clock.getNowMs();
  const activeMode = isRestoreRequired ? 'restorable' : 'active';
  const reachableMode = delayMs > 0 ? 'slow' : 'ready';
  return (
    <PanelSection
      title="Billing"
      subtitle="The subscription, the result of the next purchase, and the store's connection."
    >
      <ModePicker
        name="subscription"
        modes={['expired', 'active', 'restorable']}
        value={isExpired ? 'expired' : activeMode}
        onChange={(mode) =>
          mode === 'expired'
            ? billing.expireSubscription()
            : billing.grantSubscription({ isRestoreRequired: mode === 'restorable' })
        }
      />
      <ModePicker
        name="purchase"
        modes={PURCHASE_MODES}
        value={purchaseMode}
        onChange={(mode) => billing.state.setState({ purchaseMode: mode })}
      />
      <ModePicker
        name="store"
        modes={['ready', 'slow', 'unreachable']}
        value={isReachable ? reachableMode : 'unreachable'}
        onChange={(mode) =>
          billing.state.setState({
            isReachable: mode !== 'unreachable',
            delayMs: mode === 'slow' ? SLOW_DELAY_MS : 0,
          })
        }
      />
    </PanelSection>
  );
}

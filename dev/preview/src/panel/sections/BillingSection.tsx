import type { SectionProps } from '../PanelSection';

export function BillingSection(_props: SectionProps) {
  return null;
}

import type { SectionProps } from '../PanelSection';

export function AlertsSection(_props: SectionProps) {
  return null;
}

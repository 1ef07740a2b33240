import type { SectionProps } from '../PanelSection';

export function HealthSection(_props: SectionProps) {
  return null;
}

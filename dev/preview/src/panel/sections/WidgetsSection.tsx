import type { SectionProps } from '../PanelSection';

export function WidgetsSection(_props: SectionProps) {
  return null;
}

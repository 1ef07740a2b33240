import type { SectionProps } from '../PanelSection';

export function JournalSection(_props: SectionProps) {
  return null;
}

import { Badge } from '../ui/Badge';

/** Stands beside every text that the AI wrote. */
export function AiBadge() {
  return <Badge label="AI-written" testID="ai-label" />;
}

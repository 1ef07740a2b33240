import { describeSnapshotTime } from '../../format/forecast/source-text';
import { useSnapshot } from '../use-conditions';
import { useLocation } from '../use-settings';
import { useNowMs } from '../use-time';

/** A screen's subtitle: "Austin · Updated 8 min ago", with `detail` between the two. */
export function usePlaceAndTime(detail?: string): string {
  const location = useLocation();
  const snapshot = useSnapshot();
  const nowMs = useNowMs();
  return [location?.label, detail, snapshot && describeSnapshotTime(snapshot, nowMs)]
    .filter(Boolean)
    .join(' · ');
}

import { describeRequestFailure } from '../../format/request-text';
import { useIsOnline } from '../../hooks/use-conditions';
import type { AiFailure } from '../../store/ai-store';
import { Banner } from '../ui/feedback/Banner';

interface AiFailureBannerProps {
  failure: AiFailure;
  /** One sentence that says what the failure means for the user. */
  consequence: string;
  onRetry: () => void;
}

function describeFailure(failure: AiFailure, isOnline: boolean): string {
  if (failure === 'noFreshData') return "Today's conditions weren't in yet.";
  if (failure === 'storage') return "Couldn't save AI text on this phone.";
  return describeRequestFailure(failure, isOnline);
}

export function AiFailureBanner({ failure, consequence, onRetry }: AiFailureBannerProps) {
  const isOnline = useIsOnline();
  return (
    <Banner
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      text={`${describeFailure(failure, isOnline)} ${consequence}`}
      action={{ label: 'Retry', onPress: onRetry }}
      testID="ai-failure"
    />
  );
}

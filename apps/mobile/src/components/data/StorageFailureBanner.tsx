import { Banner } from '../ui/feedback/Banner';

/** For an export, backup or restore that failed without changing the journal. */
export function StorageFailureBanner({ title }: { title: string }) {
  return (
    <Banner
      icon="alert-circle-outline"
      tone="veryHigh"
      title={title}
      text="Your journal is unchanged. Check that your phone has free space, then try again."
    />
  );
}

import { countDaysBetween } from '@catkin/core/dates';
import { EXPORT_PERIODS, getExportRange, type ExportPeriod } from '@catkin/core/export';
import { useRef, useState } from 'react';

import { listLoggedDates } from '../../db/export/logged-dates';
import { formatDayShare, formatExportRange } from '../../format/export/report-text';
import { formatCount } from '../../format/text';
import { useTask } from '../../hooks/data/use-task';
import { useApp } from '../../hooks/use-app';
import { useJournalQuery } from '../../hooks/use-journal-query';
import { useToday } from '../../hooks/use-time';
import { exportJournal, type ExportFormat } from '../../services/export/export-journal';
import { StorageFailureBanner } from '../data/StorageFailureBanner';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { SegmentedControl } from '../ui/controls/SegmentedControl';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow, type ListRowProps } from '../ui/lists/ListRow';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';

const PERIOD_OPTIONS = EXPORT_PERIODS.map((value) => ({
  value,
  label: value === 'all' ? 'All' : `${value} days`,
}));

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
] as const;

const FORMAT_ROWS: Record<ExportFormat, ListRowProps> = {
  pdf: {
    icon: 'document-text-outline',
    title: 'For a doctor visit',
    hint: 'A one-page summary with a chart, then each day',
  },
  csv: {
    icon: 'grid-outline',
    title: 'For a spreadsheet',
    hint: 'One row a day, with every pollen, air and weather value',
  },
};

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  const [period, setPeriod] = useState<ExportPeriod>('30');
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const { status, runTask } = useTask();

  const { data: loggedDates } = useJournalQuery(listLoggedDates);
  const range = getExportRange(period, useToday(), loggedDates ?? []);
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const loggedDayCount = loggedDates?.filter(
    (date) => range.startDate <= date && date <= range.endDate,
  ).length;

  async function shareExport() {
    await exportJournal(app, period, format);
    sheetRef.current?.close();
  }

  return (
    <Sheet title="Export journal" onClose={onClose} ref={sheetRef} testID="export-sheet">
      <Column gap="sm">
        <AppText variant="label">Period</AppText>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
          testID="export-period"
        />
      </Column>
      <Column gap="sm">
        <AppText variant="label">Format</AppText>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
          testID="export-format"
        />
      </Column>
      <ListGroup footer="Includes your notes, symptoms, routine and city.">
        <ListRow
          icon="calendar-outline"
          title={formatExportRange(range)}
          hint={formatLoggedDays(loggedDayCount, dayCount)}
          testID="export-range"
        />
        <ListRow {...FORMAT_ROWS[format]} />
      </ListGroup>
      {status === 'failed' && <StorageFailureBanner title="Couldn't export" />}
      <Button
        label={`Share ${format.toUpperCase()}`}
        icon="share-outline"
        isDisabled={loggedDayCount === 0}
        isBusy={status === 'pending'}
        onPress={() => runTask(shareExport)}
        testID="export-share"
      />
    </Sheet>
  );
}

/** `loggedDayCount` is undefined until the journal has been read. */
function formatLoggedDays(loggedDayCount: number | undefined, dayCount: number): string {
  if (loggedDayCount === undefined) return formatCount(dayCount, 'day');
  if (loggedDayCount === 0) return 'Nothing logged in this period. Check in first.';
  return `${formatDayShare(loggedDayCount, dayCount)} logged`;
}

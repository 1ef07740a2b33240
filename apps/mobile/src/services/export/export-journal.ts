import type { ExportPeriod } from '@catkin/core/export';

import { readReport } from '../../db/export/report';
import { formatReportCsv } from '../../format/export/report-csv';
import { formatReportHtml } from '../../format/export/report-html';
import type { AppContext } from '../app-context';
import { getFormatPreferences, getTimezone, getToday, watchForDeletion } from '../current-state';
import { importQueuedCheckIns } from '../widgets/import-queued-check-ins';

export type ExportFormat = 'pdf' | 'csv';

/** Opens the share sheet with the report. Widget and voice taps are imported first. */
export async function exportJournal(
  app: AppContext,
  period: ExportPeriod,
  format: ExportFormat,
): Promise<void> {
  const wasDeleted = watchForDeletion(app);
  await importQueuedCheckIns(app);
  const report = await app.database.read((sql) => readReport(sql, period, getToday(app)));
  if (wasDeleted()) return;
  const name = `catkin-journal-${report.startDate}-to-${report.endDate}.${format}`;

  if (format === 'pdf') {
    await app.files.sharePdf({ name, html: formatReportHtml(report, getFormatPreferences(app)) });
  } else {
    const text = formatReportCsv(report, getTimezone(app));
    await app.files.shareText({ name, text, mimeType: 'text/csv' });
  }
}

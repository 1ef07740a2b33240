import { BackupError, type Backup } from '@catkin/core/backup';

import { readBackupContent } from '../../../test/backup-steps';
import { readFormat1Sample } from '../../../test/format-1/read-sample';
import { formatBackupFault } from '../../format/backup/backup-text';
import { readBackup } from './read-backup';

const BACKUP_TEXT = readFormat1Sample('backup.json');

type Table = 'checkIns' | 'snapshots' | 'routineItems' | 'routineEntries';

/** The sample with `change` merged into the last row of `table`. */
function changeLastRow(table: Table, change: object): string {
  const backup = JSON.parse(BACKUP_TEXT) as Backup;
  const rows = [...backup[table].slice(0, -1), { ...backup[table].at(-1), ...change }];
  return JSON.stringify({ ...backup, [table]: rows });
}

async function getRefusalText(content: string | Uint8Array): Promise<string> {
  const error: unknown = await readBackupContent(content).catch((reason: unknown) => reason);
  if (!(error instanceof BackupError)) throw new Error('content was not refused with BackupError');
  return formatBackupFault(error.fault);
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', BACKUP_TEXT.replaceAll('\n', '\r')],
  ['no whitespace', JSON.stringify(JSON.parse(BACKUP_TEXT))],
])('a backup saved again with %s reads the same', async (_name, text) => {
  expect(await readBackupContent(text)).toEqual(await readBackupContent(BACKUP_TEXT));
});

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['a truncated backup', BACKUP_TEXT.slice(0, 900), 'cut short'],
  ['a CSV export', 'Date,Feeling\r\n2027-04-13,Good', "isn't a Catkin backup"],
  ["another app's JSON", '{"format":"other","version":1}', "isn't a Catkin backup"],
  ['JSON null', 'null', "isn't a Catkin backup"],
  ['a newer format', '{"format":"catkin-backup","version":2}', 'newer version'],
  ['a missing table', BACKUP_TEXT.replace('"routineEntries"', '"entries"'), '“routineEntries”'],
  ['Latin-1 text', Buffer.from(BACKUP_TEXT, 'latin1'), "isn't UTF-8"],
  ['UTF-16 text', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), "isn't UTF-8"],
])('%s is refused with its cause', async (_name, content, expected) => {
  expect(await getRefusalText(content)).toContain(expected);
});

test.each<[string, Table, object, string]>([
  ['a 281-character note', 'checkIns', { note: 'a'.repeat(281) }, '“note” in check-in 3'],
  ['an unknown feeling', 'checkIns', { feeling: 'great' }, '“feeling” in check-in 3'],
  ['a nonexistent date', 'checkIns', { localDate: '2027-02-30' }, '“localDate” in check-in 3'],
  ['a repeated date', 'checkIns', { localDate: '2027-04-11' }, '“localDate” in check-in 3'],
  ['a future date', 'checkIns', { localDate: '2027-04-20' }, '“localDate” in check-in 3'],
  ['a score over 100', 'snapshots', { score: 101 }, '“score” in day of conditions 2'],
  ['a 41-character name', 'routineItems', { name: 'a'.repeat(41) }, '“name” in routine item 3'],
  ['an empty name', 'routineItems', { name: '' }, '“name” in routine item 3'],
  ['a negative amount', 'routineEntries', { amount: -1 }, '“amount” in routine entry 3'],
  ['an unknown item', 'routineEntries', { itemId: 'none' }, '“itemId” in routine entry 3'],
])('a backup with %s is refused with the field and row', async (_name, table, change, expected) => {
  expect(await getRefusalText(changeLastRow(table, change))).toContain(expected);
});

test('a note of 280 emoji is accepted', async () => {
  const note = '🤧'.repeat(280);

  const backup = await readBackupContent(changeLastRow('checkIns', { note }));

  expect(backup.checkIns.at(-1)?.note).toBe(note);
});

test('a file over 50 MB is refused without being read', async () => {
  const readBytes = jest.fn();

  const reading = readBackup({ sizeBytes: 50_000_001, readBytes });

  await expect(reading).rejects.toMatchObject({ fault: { code: 'tooLarge' } });
  expect(readBytes).not.toHaveBeenCalled();
});

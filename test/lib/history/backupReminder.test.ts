import { isBackupDue } from '@/lib/history/backupReminder';
import { getDaysAgoIso } from '@/test/support/records';

import { createEntriesDaysAgo, TODAY } from './helpers';

test.each([
  ['is not due with no entry', [], undefined, false],
  ['is not due for a user of 29 days', [0, 29], undefined, false],
  ['is due for a user of 30 days who never made one', [30], undefined, true],
  ['is not due 29 days after the last', [0], getDaysAgoIso(29), false],
  ['is due 30 days after the last, with a newer entry', [0], getDaysAgoIso(30), true],
  ['is not due without a newer entry', [61], getDaysAgoIso(60), false],
])('a backup %s', (_, dayCounts, lastBackupAt, expected) => {
  expect(isBackupDue(createEntriesDaysAgo(dayCounts), lastBackupAt, TODAY)).toBe(expected);
});

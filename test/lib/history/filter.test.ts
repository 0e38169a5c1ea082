import { widenFilter } from '@/lib/history/filter';

import { TODAY } from './helpers';

const filter = { dogId: 'luna', type: 'walk', period: 30 };
const entry = { dogIds: ['luna'], type: 'walk', dayNumber: TODAY };

test.each([
  ['already included', {}, {}],
  ['30 days old', { dayNumber: TODAY - 30 }, { period: 90 }],
  ['90 days old', { dayNumber: TODAY - 90 }, { period: 'all' }],
  ['of another type', { type: 'session' }, { type: 'all' }],
  ['of another dog', { dogIds: ['milo'] }, { dogId: null }],
])('widens the filter only as needed for an entry that is %s', (_, entryChanges, filterChanges) => {
  expect(widenFilter(filter, { ...entry, ...entryChanges }, TODAY)).toEqual({
    ...filter,
    ...filterChanges,
  });
});

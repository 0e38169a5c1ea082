import {
  createPastSessionSchema,
  createWalkFormSchema,
  getDurationText,
} from '@/lib/history/entryForms';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { getFormErrors } from '@/test/support/formErrors';
import { DOG_ID } from '@/test/support/records';

const walkSchema = createWalkFormSchema(() => START_TIME_MS);
const sessionSchema = createPastSessionSchema(() => START_TIME_MS);
const sharedInput = {
  startedAt: new Date(START_TIME_MS - 3_600_000),
  durationSec: { minutes: '30', seconds: '' },
  note: '',
};
const walkInput = { ...sharedInput, dogIds: [DOG_ID], distance: '2' };
const sessionInput = {
  ...sharedInput,
  dogId: DOG_ID,
  skillName: '',
  rating: null,
  clickCount: '5',
};

describe('the walk form', () => {
  test.each([0, 26 * 3600])(
    'accepts a measured duration of %i s that is left as it is',
    (durationSec) => {
      const schema = createWalkFormSchema(() => START_TIME_MS + 30 * 3_600_000, durationSec);

      expect(
        schema.parse({ ...walkInput, durationSec: getDurationText(durationSec) }),
      ).toMatchObject({ durationSec });
    },
  );

  test.each(['1,5', '1.5', ' 1,5 '])('reads the distance %j as one and a half', (distance) => {
    expect(walkSchema.parse({ ...walkInput, distance }).distance).toBe(1.5);
  });

  test.each([
    [{ minutes: '1,5', seconds: ' ' }, 90],
    [{ minutes: '', seconds: '45' }, 45],
    [getDurationText(3599), 3599],
    [{ minutes: '60', seconds: '0' }, 3600],
  ])('reads the duration %j as %i s', (durationSec, expected) => {
    expect(walkSchema.parse({ ...walkInput, durationSec }).durationSec).toBe(expected);
  });

  test.each([
    ['distance', '', 'errors.numberRequired'],
    ['distance', '-1', 'errors.numberRequired'],
    ['distance', '201', 'errors.distanceTooLong'],
    ['dogIds', [], 'errors.dogRequired'],
    ['durationSec', { minutes: '', seconds: '' }, 'errors.durationRequired'],
    ['durationSec', { minutes: 'ten', seconds: '' }, 'errors.numberRequired'],
    ['durationSec', { minutes: '1441', seconds: '' }, 'errors.durationTooLong'],
    ['durationSec', { minutes: '60', seconds: '1' }, 'errors.endsInFuture'],
  ])('refuses %s %j with %s', (field, value, expected) => {
    expect(getFormErrors(walkSchema, { ...walkInput, [field]: value })).toEqual({
      [field]: expected,
    });
  });
});

describe('the past session form', () => {
  test('trims the skill name, click count and note', () => {
    const input = { ...sessionInput, skillName: ' Sit ', clickCount: ' 12 ', note: ' Good ' };

    expect(sessionSchema.parse(input)).toMatchObject({
      skillName: 'Sit',
      clickCount: 12,
      note: 'Good',
    });
  });

  test.each(['', '0', '1,5', '10000', '1,000', '1.000'])('refuses %j clicks', (clickCount) => {
    expect(getFormErrors(sessionSchema, { ...sessionInput, clickCount })).toEqual({
      clickCount: 'errors.clickCountRange',
    });
  });

  test('refuses a note of 501 characters', () => {
    expect(getFormErrors(sessionSchema, { ...sessionInput, note: 'a'.repeat(501) })).toEqual({
      note: 'errors.noteTooLong',
    });
  });

  test('refuses a start in the future', () => {
    const startedAt = new Date(START_TIME_MS + 1);

    expect(getFormErrors(sessionSchema, { ...sessionInput, startedAt })).toEqual({
      durationSec: 'errors.endsInFuture',
    });
  });
});

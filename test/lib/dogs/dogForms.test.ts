import { createDogFormSchema, skillFormSchema } from '@/lib/dogs/dogForms';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { getFormErrors } from '@/test/support/formErrors';

const HOUR_MS = 3_600_000;
const schema = createDogFormSchema(() => START_TIME_MS);
const input = { name: 'Luna', breed: '', birthDate: null, colour: 'amber', photo: null };

test('trims a name before it measures the length', () => {
  const name = 'a'.repeat(40);

  expect(schema.parse({ ...input, name: `  ${name} ` }).name).toBe(name);
});

test('accepts a birth date of today at any time of day', () => {
  const birthDate = new Date(START_TIME_MS + HOUR_MS);

  expect(getFormErrors(schema, { ...input, birthDate })).toEqual({});
});

test.each([
  ['name', '   ', 'errors.nameRequired'],
  ['name', 'a'.repeat(41), 'errors.nameTooLong'],
  ['breed', 'a'.repeat(61), 'errors.breedTooLong'],
  ['birthDate', new Date(START_TIME_MS + 12 * HOUR_MS), 'errors.birthDateInFuture'],
])('refuses %s %j with %s', (field, value, expected) => {
  expect(getFormErrors(schema, { ...input, [field]: value })).toEqual({ [field]: expected });
});

test('a skill needs a name', () => {
  expect(getFormErrors(skillFormSchema, { name: ' ' })).toEqual({ name: 'errors.nameRequired' });
});

import { checkInFormSchema, routineEntryFormSchema, routineItemFormSchema } from './form-schemas';

const { note } = checkInFormSchema.shape;
const { name, unit } = routineItemFormSchema.shape;
const { amount } = routineEntryFormSchema.shape;

test('a note whose 280th character is an emoji is kept whole', () => {
  const text = `${'a'.repeat(279)}🤧`;

  expect(note.parse(text)).toBe(text);
});

test('blank optional fields become empty values', () => {
  expect([note.parse(' \n'), unit.parse(' '), amount.parse(' ')]).toEqual(['', null, null]);
});

test.each([
  ['1 character too long. The limit is 280.', note, `${'a'.repeat(280)}🤧`],
  ['2 characters too long. The limit is 40.', name, 'a'.repeat(42)],
  ['Enter a name.', name, '   '],
  ["The amount can't be negative.", amount, '-1'],
  ['Enter a number, like 1 or 0.5.', amount, 'two'],
  ['The amount can be at most 1,000,000.', amount, '1000001'],
])('an invalid field gives "%s"', (expectedMessage, schema, text) => {
  const messages = schema.safeParse(text).error?.issues.map((issue) => issue.message);

  expect(messages).toEqual([expectedMessage]);
});

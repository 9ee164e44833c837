import {
  emailSchema,
  isDeletionConfirmed,
  newPasswordSchema,
  parseCode,
} from '@/lib/account/credentials';

const getError = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  ['  Name@Example.COM\n', 'name@example.com'],
  ['name+tag@example. com', 'name+tag@example.com'],
  ['JOÃO@example.com', 'joão@example.com'],
])('the address %j becomes %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.each([
  ['only spaces', '  ', 'emailMissing'],
  ['no dot in the domain', 'name@example', 'emailInvalid'],
  ['two at signs', 'a@b@example.com', 'emailInvalid'],
  ['a megabyte of dots', `a@${'.'.repeat(1_000_000)}@`, 'emailInvalid'],
])('an address with %s is refused', (_case, input, expected) => {
  expect(getError(emailSchema, input)).toBe(expected);
});

test.each([
  ['7 code points', '🙂'.repeat(7), 'passwordShort'],
  ['8 spaces', ' '.repeat(8), undefined],
  ['72 bytes once composed', 'e\u0301'.repeat(36), undefined],
  ['73 bytes', `${'é'.repeat(36)}a`, 'passwordLong'],
])('a new password of %s', (_case, input, expected) => {
  expect(getError(newPasswordSchema, input)).toBe(expected);
});

test.each([
  ['482 713', '', '482713'],
  ['Code: 482-713.', '', '482713'],
  ['48', '4', '48'],
  ['4827133', '482713', '482713'],
  ['000000482 713', '000000', '482713'],
  ['48482713', '48', '482713'],
])('the text %j after %j is the code %j', (text, previousCode, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});

test.each([
  [' delete ', 'DELETE', true],
  ['Eliminar', 'ELIMINAR', true],
  ['DELETE', 'ELIMINAR', true],
  ['DELET', 'DELETE', false],
  ['', 'DELETE', false],
])('typing %j where the word is %s confirms deletion: %s', (text, word, expected) => {
  expect(isDeletionConfirmed(text, word)).toBe(expected);
});

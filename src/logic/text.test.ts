import { createTextSchema } from './text';

const schema = createTextSchema({ minLength: 1, maxLength: 3 });

it('counts an emoji as one code point', () => {
  expect(schema.parse('🌻🌻🌻')).toBe('🌻🌻🌻');
});

it('applies maxLength after trimming', () => {
  expect(schema.parse('  abc \n')).toBe('abc');
});

it('rejects text that is only whitespace', () => {
  expect(schema.safeParse(' \u00a0 ').success).toBe(false);
});

it('names the limit when text is too long', () => {
  expect(schema.safeParse('abcd').error.issues[0].message).toContain('3 characters');
});

it('removes NUL and lone surrogates', () => {
  expect(schema.parse('a\0b\uD83Dc')).toBe('abc');
});

import { splitText } from './splitText';

describe('splitText', () => {
  it('keeps text of exactly maxLength in one chunk', () => {
    expect(splitText('one two', 7)).toEqual(['one two']);
  });

  it('splits at the last space within maxLength', () => {
    expect(splitText('one two three', 9)).toEqual(['one two', 'three']);
  });

  it('splits inside a word that exceeds maxLength', () => {
    expect(splitText('abcdefg', 3)).toEqual(['abc', 'def', 'g']);
  });

  it('returns no chunk for blank text', () => {
    expect(splitText('  ', 3)).toEqual([]);
  });
});

import { QUOTES } from './quotes';

function calculateWordOverlap(firstWords: Set<string>, secondWords: Set<string>): number {
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

describe('QUOTES', () => {
  it('holds 365 quotes', () => {
    expect(QUOTES).toHaveLength(365);
  });

  it('has no quote longer than 70 characters', () => {
    expect(QUOTES.filter((quote) => quote.length > 70)).toEqual([]);
  });

  it('has no two quotes that share half of their words', () => {
    const wordSets = QUOTES.map((quote) => new Set(quote.toLowerCase().match(/[a-z’]+/g)));

    const nearDuplicates = QUOTES.filter((_, quoteIndex) =>
      wordSets
        .slice(0, quoteIndex)
        .some((earlierWords) => calculateWordOverlap(earlierWords, wordSets[quoteIndex]!) >= 0.5),
    );

    expect(nearDuplicates).toEqual([]);
  });
});

import { findComparison } from './photos';

function findComparedIds(kinds, afterPhotoId) {
  const timeline = kinds.map((kind, index) => ({ id: `photo-${index}`, kind }));
  const comparison = findComparison(timeline, afterPhotoId);
  return comparison && [comparison.before.id, comparison.after.id];
}

describe('findComparison', () => {
  it('pairs the latest photo with the latest before photo', () => {
    expect(findComparedIds(['before', 'before', 'progress', 'after'])).toEqual([
      'photo-1',
      'photo-3',
    ]);
  });

  it('uses the first photo when no photo has kind before', () => {
    expect(findComparedIds(['progress', 'progress', 'progress'])).toEqual(['photo-0', 'photo-2']);
  });

  it('ignores a before photo that is later than afterPhotoId', () => {
    expect(findComparedIds(['before', 'after', 'before'], 'photo-1')).toEqual([
      'photo-0',
      'photo-1',
    ]);
  });

  it('returns undefined for a single photo', () => {
    expect(findComparedIds(['after'])).toBeUndefined();
  });
});

import { calculateLargestSeverityDrop } from './badges';

function createPhoto(kind, severity, day, roomId = 'kitchen') {
  return { kind, severity, roomId, takenAt: `2027-01-0${day}T12:00:00.000Z` };
}

describe('calculateLargestSeverityDrop', () => {
  it('compares an after photo with the highest earlier before photo', () => {
    const photos = [
      createPhoto('after', 2, 3),
      createPhoto('before', 5, 1),
      createPhoto('before', 3, 2),
    ];

    expect(calculateLargestSeverityDrop(photos)).toBe(3);
  });

  it.each([
    ['the before photo is later', createPhoto('before', 4, 2), createPhoto('after', 2, 1)],
    ['the rooms differ', createPhoto('before', 4, 1, 'hall'), createPhoto('after', 2, 2)],
    ['the after photo has no severity', createPhoto('before', 4, 1), createPhoto('after', null, 2)],
    [
      'the later photo has kind progress',
      createPhoto('before', 4, 1),
      createPhoto('progress', 1, 2),
    ],
    [
      'the earlier photo has kind progress',
      createPhoto('progress', 4, 1),
      createPhoto('after', 1, 2),
    ],
    ['the severity increased', createPhoto('before', 2, 1), createPhoto('after', 4, 2)],
  ])('returns 0 when %s', (_condition, firstPhoto, secondPhoto) => {
    expect(calculateLargestSeverityDrop([firstPhoto, secondPhoto])).toBe(0);
  });
});

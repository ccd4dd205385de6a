import type { RecordOf } from '@/logic/records';

import { describeRoomSeverityChanges, listRoomSeverityChanges } from './roomSeverities';

const ROOM = { id: 'kitchen', createdAt: '2027-01-01T00:00:00.000Z' } as RecordOf<'room'>;

/** Creates one photo of ROOM per day, oldest first. */
function createPhotos(severities: (number | null)[]) {
  return severities.map((severity, dayIndex) => ({
    roomId: ROOM.id,
    severity,
    takenAt: `2027-01-0${dayIndex + 1}T10:00:00.000Z`,
  })) as RecordOf<'roomPhoto'>[];
}

describe('listRoomSeverityChanges', () => {
  it('takes the first and latest rated photo by takenAt', () => {
    const photos = createPhotos([null, 4, 5, 2, null]).reverse();

    expect(listRoomSeverityChanges([ROOM], photos)).toEqual([
      { room: ROOM, firstSeverity: 4, latestSeverity: 2, ratedPhotoCount: 3 },
    ]);
  });

  it('omits a room without a rated photo', () => {
    expect(listRoomSeverityChanges([ROOM], createPhotos([null]))).toEqual([]);
  });

  it('ignores the photos of a deleted room', () => {
    expect(listRoomSeverityChanges([], createPhotos([3]))).toEqual([]);
  });
});

describe('describeRoomSeverityChanges', () => {
  it.each([
    [[4], 'This is your starting point'],
    [[4, 2], '1 room has more space'],
    [[3, 4], 'it can take a while'],
  ])('describes severities %j with "%s"', (severities, expectedText) => {
    const changes = listRoomSeverityChanges([ROOM], createPhotos(severities));

    expect(describeRoomSeverityChanges(changes)).toContain(expectedText);
  });
});

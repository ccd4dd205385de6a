import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import {
  countDaysBetween,
  formatShortDate,
  formatShortDateWithYear,
  getLocalDate,
} from '@/logic/dates';
import { PHOTO_KIND_LABELS, type PhotoKind, type RoomPhoto } from '@/logic/rooms/photos';

interface PhotoLabels {
  /** For example "2 Dec". The year is added to a date more than 300 days ago. */
  formatPhotoDate: (photo: RoomPhoto) => string;
  /** For example "Before · 2 Dec". */
  formatPhotoTitle: (photo: RoomPhoto, kind?: PhotoKind) => string;
}

const MAX_AGE_WITHOUT_YEAR_DAYS = 300;

export function usePhotoLabels(): PhotoLabels {
  const { timezone } = useProfile();
  const today = useToday();

  function formatPhotoDate(photo: RoomPhoto): string {
    const date = getLocalDate(photo.takenAt, timezone);
    const ageInDays = countDaysBetween(date, today);
    return ageInDays > MAX_AGE_WITHOUT_YEAR_DAYS
      ? formatShortDateWithYear(date)
      : formatShortDate(date);
  }

  return {
    formatPhotoDate,
    formatPhotoTitle: (photo, kind = photo.kind) =>
      `${PHOTO_KIND_LABELS[kind]} · ${formatPhotoDate(photo)}`,
  };
}

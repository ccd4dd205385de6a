export { RoomPhotoPage as default } from '@/pages/rooms/RoomPhotoPage';

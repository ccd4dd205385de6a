export { RoomPage as default } from '@/pages/rooms/RoomPage';

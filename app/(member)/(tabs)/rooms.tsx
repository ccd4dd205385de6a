export { RoomsPage as default } from '@/pages/rooms/RoomsPage';

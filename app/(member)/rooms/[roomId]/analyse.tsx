export { AnalysePage as default } from '@/pages/rooms/AnalysePage';

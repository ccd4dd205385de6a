export { ComparisonPage as default } from '@/pages/rooms/ComparisonPage';

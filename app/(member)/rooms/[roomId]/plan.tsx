export { PlanPage as default } from '@/pages/rooms/PlanPage';

export { GoalsPage as default } from '@/pages/goals/GoalsPage';

export { ProgressPage as default } from '@/pages/insights/ProgressPage';

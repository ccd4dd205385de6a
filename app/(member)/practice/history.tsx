export { PracticeHistoryPage as default } from '@/pages/practice/PracticeHistoryPage';

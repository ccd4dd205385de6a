export { SortingPracticePage as default } from '@/pages/practice/SortingPracticePage';

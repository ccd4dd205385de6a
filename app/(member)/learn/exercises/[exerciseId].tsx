export { ExercisePage as default } from '@/pages/learn/ExercisePage';

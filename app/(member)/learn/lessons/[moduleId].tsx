export { LessonPage as default } from '@/pages/learn/LessonPage';

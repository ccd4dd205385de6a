export { LearnPage as default } from '@/pages/learn/LearnPage';

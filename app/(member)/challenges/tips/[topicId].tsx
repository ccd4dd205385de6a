export { TopicTipsPage as default } from '@/pages/challenges/TopicTipsPage';

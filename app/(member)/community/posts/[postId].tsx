export { PostPage as default } from '@/pages/community/PostPage';

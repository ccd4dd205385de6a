export { MyPostsPage as default } from '@/pages/community/MyPostsPage';

export { PhotoReviewPage as default } from '@/pages/community/PhotoReviewPage';

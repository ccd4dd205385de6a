export { NotFoundPage as default } from '@/pages/app/NotFoundPage';

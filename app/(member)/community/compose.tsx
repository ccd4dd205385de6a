export { ComposePage as default } from '@/pages/community/ComposePage';

export { FocusPage as default } from '@/pages/relax/FocusPage';

export { RelaxPage as default } from '@/pages/relax/RelaxPage';

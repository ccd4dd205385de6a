export { AcquiringPausePage as default } from '@/pages/practice/AcquiringPausePage';

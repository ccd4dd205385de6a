export { ModulePage as default } from '@/pages/learn/ModulePage';

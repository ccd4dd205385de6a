export { PresetsPage as default } from '@/pages/relax/PresetsPage';

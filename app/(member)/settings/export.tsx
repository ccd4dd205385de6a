export { ExportPage as default } from '@/pages/settings/ExportPage';

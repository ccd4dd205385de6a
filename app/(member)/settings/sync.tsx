export { SyncStatusPage as default } from '@/pages/settings/SyncStatusPage';

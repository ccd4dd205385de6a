export { PrivacyPage as default } from '@/pages/settings/PrivacyPage';

export { ModerationPage as default } from '@/pages/moderation/ModerationPage';

export { CommunityPage as default } from '@/pages/community/CommunityPage';

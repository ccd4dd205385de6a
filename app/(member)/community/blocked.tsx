export { BlockedMembersPage as default } from '@/pages/community/BlockedMembersPage';

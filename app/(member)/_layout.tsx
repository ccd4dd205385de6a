export { MemberLayout as default } from '@/pages/app/MemberLayout';

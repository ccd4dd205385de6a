export { SignOutPage as default } from '@/pages/settings/SignOutPage';

export { OnboardingPage as default } from '@/pages/auth/OnboardingPage';

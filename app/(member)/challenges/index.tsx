export { ChallengesPage as default } from '@/pages/challenges/ChallengesPage';

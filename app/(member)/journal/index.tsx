export { JournalPage as default } from '@/pages/journal/JournalPage';

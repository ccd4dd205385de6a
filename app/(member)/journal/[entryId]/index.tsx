export { JournalEntryPage as default } from '@/pages/journal/JournalEntryPage';

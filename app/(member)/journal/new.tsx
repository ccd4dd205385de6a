export { NewJournalEntryPage as default } from '@/pages/journal/NewJournalEntryPage';

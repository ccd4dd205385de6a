export { EditJournalEntryPage as default } from '@/pages/journal/EditJournalEntryPage';

export { JournalScreen as default } from '@/components/camera/journal-screen';

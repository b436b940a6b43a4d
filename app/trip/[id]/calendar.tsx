export { CalendarScreen as default } from '@/components/trips/calendar-screen';

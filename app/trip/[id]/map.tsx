export { DayMapScreen as default } from '@/components/trips/day-map-screen';

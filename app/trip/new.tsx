export { NewTripScreen as default } from '@/components/trips/trip-form-screens';

export { EditTripScreen as default } from '@/components/trips/trip-form-screens';

export { PlaceScreen as default } from '@/components/places/detail/place-screen';

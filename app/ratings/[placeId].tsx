export { RatingsScreen as default } from '@/components/ratings/ratings-screen';

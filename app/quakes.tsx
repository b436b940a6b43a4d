export { QuakesScreen as default } from '@/components/quakes/quakes-screen';

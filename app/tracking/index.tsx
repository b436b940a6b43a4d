export { TrackingScreen as default } from '@/components/tracking/tracking-screen';

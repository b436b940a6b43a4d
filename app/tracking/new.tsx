export { StartTrackingScreen as default } from '@/components/tracking/start/start-tracking-screen';

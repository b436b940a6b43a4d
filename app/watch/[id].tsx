export { WatchScreen as default } from '@/components/tracking/watch/watch-screen';

export { OfflineMapsScreen as default } from '@/components/packs/offline-maps-screen';

export { ImportsScreen as default } from '@/components/imports/imports-screen';

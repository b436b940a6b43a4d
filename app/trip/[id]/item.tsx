export { ItemFormScreen as default } from '@/components/trips/item-form-screen';

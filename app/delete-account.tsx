export { DeleteAccountScreen as default } from '@/components/user-data/delete-account-screen';

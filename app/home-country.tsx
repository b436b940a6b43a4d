export { HomeCountryScreen as default } from '@/components/settings/home-country-screen';

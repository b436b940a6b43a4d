export { LocationPermissionScreen as default } from '@/components/onboarding/permission-screens';

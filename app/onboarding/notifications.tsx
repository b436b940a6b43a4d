export { NotificationPermissionScreen as default } from '@/components/onboarding/permission-screens';

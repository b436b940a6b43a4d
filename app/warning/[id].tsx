export { WarningScreen as default } from '@/components/warnings/warning-screen';

export { QuakeAlertsScreen as default } from '@/components/quakes/quake-alerts-screen';

export { CrashScreen as ErrorBoundary } from '@/components/layout/dead-ends';
export { MainStack as default } from '@/components/layout/main-stack';

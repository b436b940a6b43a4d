export { OnboardingStack as default } from '@/components/onboarding/onboarding-stack';

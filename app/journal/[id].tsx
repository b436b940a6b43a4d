export { ResultScreen as default } from '@/components/camera/result-screen';

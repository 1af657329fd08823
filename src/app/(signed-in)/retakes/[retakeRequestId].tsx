export { RetakeScreen as default } from '@/features/retakes/retake-screen';

export { RetakeInboxScreen as default } from '@/features/retakes/retake-inbox-screen';

export { ReferenceCameraScreen as default } from '@/features/rooms/shots/reference-camera-screen';

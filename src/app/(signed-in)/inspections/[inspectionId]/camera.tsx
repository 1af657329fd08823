export { InspectionCameraScreen as default } from '@/features/inspections/inspection-camera-screen';

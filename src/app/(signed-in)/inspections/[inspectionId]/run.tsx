export { InspectionRunScreen as default } from '@/features/inspections/run/inspection-run-screen';

export { ProblemReportScreen as default } from '@/features/inspections/problems/problem-report-screen';

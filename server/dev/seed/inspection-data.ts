import type { ProblemReportInput } from '../../src/modules/inspections/capture/schemas.ts';
import type { ListingName } from './listing-data.ts';
import type { StaffKey } from './seed-staff.ts';

export interface RetakeData {
  room: string;
  reason: string;
  /** The views whose new photo still has its defect. Without it, the request stays open. */
  defectViews?: string[];
}

export interface ProblemData extends Pick<ProblemReportInput, 'kind' | 'note'> {
  room: string;
  /** The view whose defect photo is attached. */
  view?: string;
}

/** Describes what people did. Statuses and findings come from the comparison engine. */
export interface InspectionData {
  listing: ListingName;
  reporter: StaffKey;
  defectViews?: string[];
  /** Leaves the inspection in progress after this many rooms. */
  capturedRoomCount?: number;
  problems?: ProblemData[];
  retakes?: RetakeData[];
  /** Accepts every flagged room, with `acceptanceNote`, and approves. */
  approver?: StaffKey;
  acceptanceNote?: string;
}

export const TODAY_INSPECTIONS: (InspectionData & { minutesAgo: number })[] = [
  { minutesAgo: 170, listing: 'Garden Studio', reporter: 'spanishReporter', approver: 'manager' },
  {
    minutesAgo: 140,
    listing: 'Dune Cottage',
    reporter: 'scopedReporter',
    defectViews: ['outdoor-sofa', 'dining-table'],
    problems: [{ room: 'Bathroom', kind: 'low_supplies', note: 'One bottle of shampoo left in the cupboard.' }],
    retakes: [{ room: 'Terrace', reason: 'Please take the trash bag out and clear the rug.', defectViews: [] }],
    approver: 'manager',
    acceptanceNote: 'The chairs were moved for a guest who uses a wheelchair.',
  },
  { minutesAgo: 95, listing: 'Sunset Villa', reporter: 'spanishReporter' },
  {
    minutesAgo: 80,
    listing: 'Room 206',
    reporter: 'scopedReporter',
    defectViews: ['basin'],
    retakes: [{ room: 'Bathroom', reason: 'Take the trash out and close the cabinet.', defectViews: ['basin'] }],
  },
  {
    minutesAgo: 60,
    listing: 'Lighthouse Flat',
    reporter: 'spanishReporter',
    problems: [
      {
        room: 'Bedroom',
        kind: 'lost_item',
        note: 'Blue jacket by the armchair. I left it at the front desk.',
        view: 'reading-corner',
      },
      { room: 'Bathroom', kind: 'damage', note: 'The bath tap drips when it is closed.' },
    ],
  },
  {
    minutesAgo: 50,
    listing: 'Sea View Loft',
    reporter: 'reporter',
    defectViews: ['guest-bed', 'bath'],
    retakes: [
      { room: 'Bedroom', reason: 'The bed still needs making. Fresh towels go at the foot.' },
      { room: 'Bathroom', reason: 'Please pick up the clothes by the bath.' },
    ],
  },
  { minutesAgo: 35, listing: 'Marina Apartment', reporter: 'leavingReporter' },
  { minutesAgo: 18, listing: 'Harbor Suite', reporter: 'reporter', defectViews: ['bed-doorway'] },
  { minutesAgo: 3, listing: 'Room 204', reporter: 'reporter', capturedRoomCount: 1 },
];

const BED_RETAKE: RetakeData = { room: 'Bedroom', reason: 'Please remake the bed.', defectViews: [] };
const BATH_RETAKE: RetakeData = { room: 'Bathroom', reason: 'Something was left on the floor.', defectViews: [] };

/** Oldest first. The manager approves each one that names no other approver. */
export const PAST_INSPECTIONS: (InspectionData & { daysAgo: number; time: string })[] = [
  { daysAgo: 14, time: '11:05', listing: 'Room 204', reporter: 'scopedReporter' },
  { daysAgo: 13, time: '12:20', listing: 'Garden Studio', reporter: 'formerReporter' },
  {
    daysAgo: 13,
    time: '13:40',
    listing: 'Room 206',
    reporter: 'reporter',
    defectViews: ['bed-foot'],
    retakes: [BED_RETAKE],
  },
  { daysAgo: 12, time: '10:50', listing: 'Marina Apartment', reporter: 'leavingReporter', approver: 'secondManager' },
  {
    daysAgo: 11,
    time: '11:35',
    listing: 'Room 205',
    reporter: 'reporter',
    defectViews: ['bath'],
    retakes: [BATH_RETAKE],
  },
  { daysAgo: 10, time: '14:10', listing: 'Sunset Villa', reporter: 'spanishReporter' },
  { daysAgo: 9, time: '11:15', listing: 'Room 206', reporter: 'scopedReporter' },
  { daysAgo: 8, time: '10:40', listing: 'Lighthouse Flat', reporter: 'spanishReporter' },
  { daysAgo: 8, time: '12:55', listing: 'Room 204', reporter: 'reporter' },
  { daysAgo: 7, time: '10:25', listing: 'Dune Cottage', reporter: 'scopedReporter', approver: 'secondManager' },
  { daysAgo: 7, time: '11:45', listing: 'Sea View Loft', reporter: 'reporter' },
  {
    daysAgo: 7,
    time: '13:30',
    listing: 'Room 206',
    reporter: 'leavingReporter',
    defectViews: ['bed-foot'],
    retakes: [BED_RETAKE],
  },
  { daysAgo: 6, time: '11:10', listing: 'Garden Studio', reporter: 'spanishReporter' },
  { daysAgo: 6, time: '12:35', listing: 'Room 205', reporter: 'scopedReporter' },
  { daysAgo: 5, time: '13:05', listing: 'Harbor Suite', reporter: 'spanishReporter' },
  { daysAgo: 4, time: '11:50', listing: 'Marina Apartment', reporter: 'reporter', approver: 'secondManager' },
  {
    daysAgo: 3,
    time: '10:55',
    listing: 'Room 204',
    reporter: 'scopedReporter',
    defectViews: ['guest-bed'],
    retakes: [BED_RETAKE],
  },
  { daysAgo: 2, time: '12:15', listing: 'Room 206', reporter: 'reporter' },
  { daysAgo: 2, time: '13:28', listing: 'Pier House', reporter: 'formerReporter' },
  { daysAgo: 1, time: '11:07', listing: 'Room 204', reporter: 'reporter' },
  { daysAgo: 1, time: '12:30', listing: 'Harbor Suite', reporter: 'reporter' },
  { daysAgo: 1, time: '14:01', listing: 'Room 205', reporter: 'scopedReporter' },
];

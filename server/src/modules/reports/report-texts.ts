import type { Locale } from '../../db/schema/index.ts';

const ENGLISH_TEXTS = {
  title: 'Turnover report',
  deletedSuffix: '(deleted)',
  formerStaff: 'Former staff',
  inspectionStatuses: {
    in_progress: 'In progress',
    submitted: 'Awaiting approval',
    needs_retake: 'Needs retake',
    approved: 'Approved',
  },
  roomStatuses: {
    pending: 'Pending',
    comparing: 'Comparing',
    passed: 'Passed',
    flagged: 'Flagged',
    accepted: 'Accepted',
    retake_requested: 'Retake requested',
    error: 'Not compared',
  },
  findingLabels: { region_changed: 'Out of place', view_mismatch: "Doesn't show the same view" },
  problemKinds: { note: 'Note', damage: 'Damage', lost_item: 'Lost item', low_supplies: 'Low supplies' },
  retakeStatuses: {
    open: 'Retake requested',
    fulfilled: 'Retake requested and completed',
    canceled: 'Retake canceled',
  },
  inspectedBy: 'Inspected by',
  approvedBy: 'Approved by',
  selfApprovedBy: 'Self-approved by',
  approval: 'Approval',
  notApproved: 'Not approved yet',
  rooms: 'Rooms',
  reference: 'Reference',
  beforeRetake: 'Before retake',
  afterRetake: 'After retake',
  inspectionPhoto: 'Inspection',
  minor: 'minor',
  explanation: 'Each photo is compared with a reference photo of the same view. A numbered box marks a difference.',
  formatPhotoCount: (count: number) => (count === 1 ? '1 photo' : `${count} photos`),
  formatMatch: (percent: string) => `${percent} match`,
  formatStart: (time: string) => `Started ${time}`,
  formatSubmission: (time: string) => `Submitted ${time}`,
  formatClockOffset: (minutes: number) =>
    `The phone's clock was ${Math.abs(minutes)} minutes ${minutes > 0 ? 'ahead' : 'behind'}. Photo times come from that clock.`,
  formatGeneration: (time: string, timezone: string) => `As of ${time}. All times are local (${timezone}).`,
  formatExpiry: (time: string) => `This link expires ${time}.`,
  unavailable: {
    expired: 'This link has expired',
    unknown: "This link doesn't work",
    help: 'Report links last 7 days, or until the sender turns them off. Ask the person who shared it for a new one.',
  },
};

type ReportTexts = typeof ENGLISH_TEXTS;

const SPANISH_TEXTS: ReportTexts = {
  title: 'Informe de inspección',
  deletedSuffix: '(eliminado)',
  formerStaff: 'Antiguo personal',
  inspectionStatuses: {
    in_progress: 'En curso',
    submitted: 'Pendiente de aprobación',
    needs_retake: 'Por repetir',
    approved: 'Aprobada',
  },
  roomStatuses: {
    pending: 'Pendiente',
    comparing: 'Comparando',
    passed: 'Correcta',
    flagged: 'Marcada',
    accepted: 'Aceptada',
    retake_requested: 'Por repetir',
    error: 'Sin comparar',
  },
  findingLabels: { region_changed: 'Fuera de lugar', view_mismatch: 'No muestra la misma vista' },
  problemKinds: { note: 'Nota', damage: 'Daño', lost_item: 'Objeto olvidado', low_supplies: 'Faltan suministros' },
  retakeStatuses: {
    open: 'Repetición solicitada',
    fulfilled: 'Repetición solicitada y completada',
    canceled: 'Repetición cancelada',
  },
  inspectedBy: 'Inspeccionada por',
  approvedBy: 'Aprobada por',
  selfApprovedBy: 'Autoaprobada por',
  approval: 'Aprobación',
  notApproved: 'Aún sin aprobar',
  rooms: 'Habitaciones',
  reference: 'Referencia',
  beforeRetake: 'Antes de repetir',
  afterRetake: 'Tras repetir',
  inspectionPhoto: 'Inspección',
  minor: 'leve',
  explanation:
    'Cada foto se compara con una foto de referencia de la misma vista. Un recuadro numerado marca una diferencia.',
  formatPhotoCount: (count) => (count === 1 ? '1 foto' : `${count} fotos`),
  formatMatch: (percent) => `Coincide ${percent}`,
  formatStart: (time) => `Iniciada el ${time}`,
  formatSubmission: (time) => `Enviada el ${time}`,
  formatClockOffset: (minutes) =>
    `El reloj del teléfono iba ${Math.abs(minutes)} minutos ${minutes > 0 ? 'adelantado' : 'atrasado'}. La hora de las fotos procede de ese reloj.`,
  formatGeneration: (time, timezone) => `Datos del ${time}. Todas las horas son locales (${timezone}).`,
  formatExpiry: (time) => `Este enlace caduca el ${time}.`,
  unavailable: {
    expired: 'Este enlace ha caducado',
    unknown: 'Este enlace no funciona',
    help: 'Los enlaces duran 7 días, o hasta que quien los envía los desactiva. Pide uno nuevo a quien lo compartió.',
  },
};

export const REPORT_TEXTS: Record<Locale, ReportTexts> = { en: ENGLISH_TEXTS, es: SPANISH_TEXTS };

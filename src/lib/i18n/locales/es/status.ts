import type { Translation } from '../translation';

export const status: Translation<'status'> = {
  flaggedCount_one: '{{count}} marcada',
  flaggedCount_other: '{{count}} marcadas',
  roomCheck: {
    pending: 'Pendiente',
    comparing: 'Comparando',
    passed: 'Correcta',
    flagged: 'Marcada',
    accepted: 'Aceptada',
    retake_requested: 'Repetir',
    error: 'Sin comparar',
  },
  inspection: {
    in_progress: 'En curso',
    waiting_to_upload: 'Pendiente de subir',
    submitted: 'Enviada',
    needs_retake: 'Por repetir',
    approved: 'Aprobada',
  },
  turnover: { in_progress: 'En curso', needs_review: 'Por revisar', retake: 'Repetir', ready: 'Lista' },
};

import type { Translation } from '../translation';

export const retakes: Translation<'retakes'> = {
  title: 'Repeticiones',
  notificationChannel: 'Repeticiones y revisiones',
  emptyTitle: 'Nada que repetir',
  emptyDescription: 'Cuando un gerente pida fotos nuevas de una habitación, la solicitud aparecerá aquí.',
  offlineTitle: 'Sin conexión.',
  offlineMessage: 'Estas repeticiones están guardadas en este teléfono, así que puedes hacerlas.',
  photoLabel: 'Última foto de {{room}}',
  start_one: 'Repetir {{count}} foto',
  start_other: 'Repetir {{count}} fotos',
  startLabel: '{{action}}: {{room}}, {{listing}}',
  waitingToUpload: 'Listo. Las fotos nuevas se suben solas.',
  referencesTitle: 'Cómo debe verse',
  viewInspection: 'Ver inspección',
  closed: {
    fulfilled: { title: 'Esta repetición ya está hecha', description: 'Las fotos nuevas ya llegaron.' },
    canceled: {
      title: 'Esta repetición ya no hace falta',
      description: 'Un gerente la canceló o se la asignó a otra persona.',
    },
  },
};

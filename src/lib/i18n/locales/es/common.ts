import type { Translation } from '../translation';

export const common: Translation<'common'> = {
  cancel: 'Cancelar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  formerStaff: 'Antiguo personal',
  deletedSuffix: '(eliminada)',
  roles: { admin: 'Administrador', manager: 'Gerente', reporter: 'Inspector' },
  tabs: {
    listings: 'Unidades',
    review: 'Revisión',
    retakes: 'Repetir',
    history: 'Historial',
    team: 'Equipo',
    settings: 'Ajustes',
  },
  time: {
    justNow: 'Ahora mismo',
    minutesAgo: 'Hace {{count}} min',
    today: 'Hoy',
    yesterday: 'Ayer',
    todayInSentence: 'hoy',
    yesterdayInSentence: 'ayer',
    dateInSentence: 'el {{date}}',
  },
  staleData: {
    offlineTitle: 'Sin conexión con el servidor.',
    errorTitle: 'No se pudo actualizar.',
    stored: 'Se muestra lo guardado en este teléfono.',
    outdated: 'Puede que esto no esté al día.',
    retry: 'Reintentar',
  },
  subscription: {
    pastDueTitle: 'Hay un pago vencido.',
    pastDueMessage: 'Avisa a tu administrador. Puedes seguir trabajando.',
    canceledTitle: 'Roomtrue está en modo de solo lectura.',
    canceledMessage: 'La suscripción se canceló. Contacta a tu administrador.',
  },
};

import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Ajustes',
  subscription: {
    managed: 'La gestiona tu administrador',
    statuses: {
      active: 'Suscripción activa',
      past_due: 'Suscripción con pago vencido',
      canceled: 'Suscripción cancelada',
    },
  },
  uploads: {
    title: 'Subidas',
    unsent_zero: 'Todas las fotos están subidas',
    unsent_one: '{{count}} foto pendiente',
    unsent_other: '{{count}} fotos pendientes',
  },
  language: {
    title: 'Idioma',
    description: 'También se usa en las notificaciones y los correos.',
    options: {
      system: 'El de este teléfono',
      en: 'English',
      es: 'Español',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Necesitarás conexión y tu contraseña para volver a entrar.',
    unsentTitle_zero: 'Falta subir parte de tu trabajo',
    unsentTitle_one: 'Falta subir {{count}} foto',
    unsentTitle_other: 'Faltan por subir {{count}} fotos',
    unsentMessage:
      'Tu trabajo se queda en este teléfono, oculto para los demás, y se subirá cuando vuelvas a iniciar sesión aquí.',
  },
  deletion: {
    action: 'Solicitar eliminación de datos',
    title: '¿Eliminar tus datos?',
    effects: {
      notice: {
        title: 'Se avisa a tu administrador',
        detail: 'Puedes seguir trabajando hasta que se complete.',
      },
      account: {
        title: 'Se elimina en 30 días como máximo',
        detail: 'Tu nombre, tu correo y tu cuenta. No se puede deshacer.',
      },
      photos: {
        title: 'Las fotos se conservan',
        detail: 'Tus inspecciones mostrarán «Antiguo personal».',
      },
    },
    confirm: 'Solicitar eliminación',
    requested: 'Eliminación solicitada',
    dueDate: 'Tus datos personales se eliminarán a más tardar el {{date}}.',
    successor: {
      label: 'Próximo administrador',
      none: 'Nadie',
      warning: 'Eres el único administrador. Si nadie te sucede, la suscripción se cancelará al eliminar tus datos.',
      promotion: '{{name}} tendrá el rol de administrador de inmediato.',
    },
  },
  version: 'Roomtrue {{version}}',
};

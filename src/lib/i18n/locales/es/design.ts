import type { Translation } from '../translation';

export const design: Translation<'design'> = {
  back: 'Atrás',
  close: 'Cerrar',
  loading: 'Cargando',
  moreActions: 'Más acciones',
  clearSearch: 'Borrar búsqueda',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  previousPhoto: 'Foto anterior',
  nextPhoto: 'Foto siguiente',
  photoPosition: '{{position}} de {{total}}',
  pendingCount_one: '{{count}} pendiente',
  pendingCount_other: '{{count}} pendientes',
  findingCount_one: '{{count}} zona marcada',
  findingCount_other: '{{count}} zonas marcadas',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Todavía no se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  error: { title: 'Algo salió mal', description: 'No pudimos cargar esto. Inténtalo de nuevo en un momento.' },
  offline: {
    title: 'No se puede conectar con el servidor',
    description: 'Revisa el Wi-Fi o los datos móviles e inténtalo de nuevo.',
  },
  noAccess: {
    title: 'Sin acceso',
    description: 'Se eliminó o no lo tienes asignado. Si lo necesitas, pídeselo a un gerente.',
  },
};

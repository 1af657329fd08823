import type { Translation } from '../translation';

export const team: Translation<'team'> = {
  title: 'Equipo',
  search: 'Nombre o correo',
  filters: {
    all: 'Todos',
    manager: 'Gerentes',
    reporter: 'Inspectores',
  },
  consoleNote: 'Tu administrador añade personas en la consola.',
  you: '(tú)',
  deactivated: 'Cuenta desactivada',
  scope: {
    all: 'Todas las unidades',
    chosen: 'Unidades elegidas',
    count_zero: 'Sin unidades',
    count_one: '{{count}} unidad',
    count_other: '{{count}} unidades',
  },
  noResults: {
    title: 'No se encontró a nadie',
    description: 'Revisa lo que escribiste o pide a tu administrador que cree la cuenta.',
  },
  access: {
    title: 'Rol y acceso',
    role: 'Rol',
    roleDescriptions: {
      admin: 'Administra las cuentas y la suscripción, y aquí actúa como gerente.',
      manager: 'Configura unidades, revisa inspecciones y gestiona el equipo.',
      reporter: 'Fotografía las habitaciones tras la limpieza y atiende las repeticiones.',
    },
    allDescription: 'Incluidas las que se añadan después',
    chosenDescription: 'Solo las que elijas',
    chooseListings: 'Elegir unidades',
    searchListings: 'Buscar unidades',
    showAll: 'Todas',
    showChosen: 'Ya asignadas',
    noListings: 'No se encontraron unidades',
    saved: 'Acceso actualizado',
    restrictions: {
      self: 'No puedes cambiar tu propio rol ni tu acceso.',
      admin: 'Un administrador solo se puede modificar en la consola.',
      scoped: 'Solo puedes añadir o quitar inspectores en tus propias unidades.',
    },
  },
  reporters: {
    title: 'Inspectores',
    description: 'Elige quién puede ver e inspeccionar esta unidad. Los cambios se guardan al instante.',
    emptyTitle: 'Aún no hay inspectores',
  },
};

import type { Translation } from '../translation';

export const history: Translation<'history'> = {
  title: 'Historial',
  searchAll: 'Unidad o persona',
  searchOwn: 'Buscar unidad',
  emptyTitle: 'Aún no hay inspecciones',
  emptyAll: 'Cada inspección se guarda aquí, con sus fotos, horas y personas.',
  emptyOwn: 'Cada inspección que hagas se guarda aquí, con sus fotos y horas.',
  noResultsTitle: 'Ninguna inspección coincide',
  noResultsDescription: 'Prueba con otro nombre o quita un filtro.',
  clearAll: 'Ver todas las inspecciones',
  removeFilter: 'Quitar filtro: {{value}}',
  status: 'Estado',
  person: 'Persona',
  dates: {
    title: 'Fechas',
    from: 'Del {{date}}',
    to: 'Al {{date}}',
    lastDays: '{{dayCount}} días',
    apply: 'Ver estas fechas',
  },
};

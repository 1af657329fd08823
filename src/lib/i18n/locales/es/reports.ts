import type { Translation } from '../translation';

export const reports: Translation<'reports'> = {
  title: 'Compartir informe',
  includeProblemReports: 'Incluir notas y problemas',
  includeProblemReportsDetail: 'Lo que el personal reportó durante la inspección',
  pdf: 'Enviar como PDF',
  pdfDetail: 'Un archivo para guardar o imprimir',
  link: 'Enviar un enlace',
  linkDetail: 'Cualquiera puede abrirlo durante 7 días',
  activeLinks: 'Enlaces activos',
  linksFailed: 'No se pudieron cargar los enlaces activos.',
  expires: 'Vence {{day}}, {{time}}',
  createdBy: 'De {{name}}',
  createdByWithProblemReports: 'De {{name}} · Con notas',
  revoke: 'Revocar',
  revokeLabel: 'Revocar enlace: {{expiry}}',
  revokeTitle: '¿Revocar este enlace?',
  revokeMessage: 'Nadie podrá abrir con él el informe ni sus fotos.',
  revokeConfirm: 'Sí, revocar',
  revoked: 'Enlace revocado',
};

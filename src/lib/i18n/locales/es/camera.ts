import type { Translation } from '../translation';

export const camera: Translation<'camera'> = {
  close: 'Cerrar la cámara',
  dismiss: 'Cerrar el mensaje',
  shutter: 'Tomar foto',
  turnTorchOn: 'Encender la linterna',
  turnTorchOff: 'Apagar la linterna',
  overlay: 'Guía de referencia',
  overlayOpacity: 'Intensidad de la guía',
  hideOverlay: 'Ocultar la guía',
  showOverlay: 'Mostrar la guía',
  viewReference: 'Ver la foto de referencia',
  shotPosition: '{{position}}\u00a0de\u00a0{{total}}',
  turnSideways: 'Pon el teléfono en horizontal',
  turnUpright: 'Pon la tableta en vertical',
  hints: {
    inspection: 'Alinea la habitación con la foto tenue',
    reference: 'Muestra la habitación como debe verla el huésped',
    problem: 'Acércate para que se vea el problema',
  },
  errors: {
    storageFull: 'El teléfono no tiene espacio y la foto no se guardó. Libera espacio y tómala otra vez.',
    captureFailed: 'La foto no se guardó. Tómala otra vez.',
  },
  failure: {
    title: 'La cámara no se abrió',
    description: 'Cierra otras apps que usen la cámara y vuelve a intentarlo. Tus fotos están guardadas.',
  },
  permission: {
    title: 'Roomtrue necesita la cámara',
    deniedTitle: 'El acceso a la cámara está desactivado',
    reason: 'Roomtrue usa la cámara para fotografiar cada habitación y comprobar que todo esté en su lugar.',
    request: 'Continuar',
    openSettings: 'Abrir ajustes',
    settingsHint: 'Activa allí la cámara y regresa.',
  },
};

import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  fields: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Nueva contraseña',
    newPasswordHint: 'Al menos {{minLength}} caracteres',
    code: 'Código',
  },
  validation: {
    emailInvalid: 'Escribe tu correo, como nombre@empresa.com.',
    passwordRequired: 'Escribe tu contraseña.',
    passwordTooShort: 'Usa al menos {{minLength}} caracteres.',
    passwordTooLong: 'Usa {{maxLength}} caracteres como máximo.',
    codeInvalid: 'Escribe los {{length}} dígitos del correo.',
  },
  signIn: {
    title: 'Inicia sesión\nen Roomtrue',
    subtitle: 'Cada habitación revisada antes de que lleguen los huéspedes.',
    forgotPassword: '¿Olvidaste tu contraseña?',
    submit: 'Iniciar sesión',
    noAccount: 'Pide una cuenta a tu administrador.',
    sessionExpired: 'Tu sesión terminó. Inicia sesión de nuevo para continuar.',
  },
  forgotPassword: {
    title: 'Restablece tu contraseña',
    subtitle: 'Escribe tu correo de trabajo y te enviaremos un código.',
    submit: 'Enviar código',
    noMailbox: '¿No tienes acceso a tu correo? Pide una contraseña temporal a tu administrador.',
  },
  resetPassword: {
    title: 'Revisa tu correo',
    subtitle: 'Si {{email}} tiene una cuenta, recibirá un código. Es válido durante 15 minutos.',
    resend: 'Enviar otro código',
    resent: 'Código nuevo enviado',
    submit: 'Guardar y entrar',
  },
  setPassword: {
    title: 'Elige tu propia contraseña',
    subtitle: 'Entraste con una contraseña temporal. Cámbiala por una que solo tú conozcas.',
    submit: 'Guardar y continuar',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    note: 'Se cerrará la sesión en tus otros dispositivos.',
    saved: 'Contraseña cambiada',
  },
};

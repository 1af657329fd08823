import type { PushData } from '../../adapters/push-sender/push-sender.ts';
import type { Locale } from '../../db/schema/index.ts';

/** The texts name no listing or person, because they appear on the lock screen of a shared phone. */
export const PUSH_TEXTS: Record<Locale, Record<PushData['type'], { title: string; body: string }>> = {
  en: {
    retake_requested: { title: 'Retake requested', body: 'A room needs new photos. Tap to see why.' },
    inspection_flagged: { title: 'Room flagged', body: 'An inspection needs your decision.' },
  },
  es: {
    retake_requested: {
      title: 'Repetición solicitada',
      body: 'Una habitación necesita fotos nuevas. Toca para ver el motivo.',
    },
    inspection_flagged: { title: 'Habitación marcada', body: 'Una inspección necesita tu decisión.' },
  },
};

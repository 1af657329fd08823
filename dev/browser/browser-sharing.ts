import { showToast } from '@/design';
import type { Sharing } from '@/services/review-services';

/** The browser's print dialog replaces the PDF share sheet, and the clipboard replaces the text one. */
export const browserSharing: Sharing = {
  async sharePdf({ html }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard');
  },
};

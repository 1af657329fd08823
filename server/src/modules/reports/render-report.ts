import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Locale } from '../../db/schema/index.ts';
import type { Person } from '../../http/schemas.ts';
import { DELETED_USER_NAME } from '../accounts/deletion/complete-deletion.ts';
import type { Report } from './report-content.ts';
import { REPORT_TEXTS } from './report-texts.ts';

const TEMPLATE_DIRECTORY = new URL('../../../templates/report/', import.meta.url);
const STYLESHEET_NAMES = ['page.css', 'room.css', 'print.css'];
const FONT_WEIGHTS = [400, 700];

const require = createRequire(import.meta.url);
const eta = new Eta({ views: fileURLToPath(TEMPLATE_DIRECTORY), cache: true });

// expo-print loads no external resource, so the stylesheet and fonts are inlined.
const assets = {
  stylesheet: STYLESHEET_NAMES.map((name) => readFileSync(new URL(name, TEMPLATE_DIRECTORY), 'utf8')).join(''),
  fonts: FONT_WEIGHTS.map((weight) => ({
    weight,
    base64: readFileSync(require.resolve(`@fontsource/inter/files/inter-latin-${weight}-normal.woff2`), 'base64'),
  })),
};

interface RenderOptions {
  locale: Locale;
  generatedAt: Date;
  /** Set for the linked page. */
  expiresAt?: Date;
  getPhotoUrl: (mediaKey: string) => string | undefined;
}

export function renderReport(report: Report, options: RenderOptions): string {
  const { locale } = options;
  const timeZone = report.listing.timezone;
  const timeOptions = { timeZone, month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;
  const formats = {
    date: new Intl.DateTimeFormat(locale, { timeZone, dateStyle: 'full' }),
    time: new Intl.DateTimeFormat(locale, timeOptions),
    zonedTime: new Intl.DateTimeFormat(locale, { ...timeOptions, timeZoneName: 'short' }),
    percent: new Intl.NumberFormat(locale, { style: 'percent' }),
  };
  const texts = REPORT_TEXTS[locale];
  const formatPersonName = ({ displayName }: Person): string =>
    displayName === DELETED_USER_NAME ? texts.formerStaff : displayName;
  return eta.render('report', { ...options, report, formats, formatPersonName, assets, texts });
}

export function renderUnavailablePage(locale: Locale, reason: 'expired' | 'unknown'): string {
  return eta.render('unavailable', { locale, reason, assets, texts: REPORT_TEXTS[locale] });
}

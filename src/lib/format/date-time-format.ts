const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// On Hermes each constructor call crosses into the platform's ICU, which is too slow to repeat for every list row.
const cachedFormats = new Map<string, Intl.DateTimeFormat>();

export function getDateTimeFormat(locale: string, style: keyof typeof STYLES, timezone: string): Intl.DateTimeFormat {
  const key = `${locale} ${style} ${timezone}`;
  const format = cachedFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: timezone });
  cachedFormats.set(key, format);
  return format;
}

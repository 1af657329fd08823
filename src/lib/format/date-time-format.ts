const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// On Hermes each constructor call crosses into the platform's ICU, which is too slow to repeat for every list row.
const cachedFormats = new Map<string, Intl.DateTimeFormat>();

function createDateTimeFormat(locale: string, style: Style, timezone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: timezone });
  } catch {
    // An old phone's timezone database lacks newer names, such as Europe/Kyiv. A time then names the phone's timezone.
    return new Intl.DateTimeFormat(locale, { ...STYLES[style], ...(style === 'time' && { timeZoneName: 'short' }) });
  }
}

export function getDateTimeFormat(locale: string, style: Style, timezone: string): Intl.DateTimeFormat {
  const key = `${locale} ${style} ${timezone}`;
  const format = cachedFormats.get(key) ?? createDateTimeFormat(locale, style, timezone);
  cachedFormats.set(key, format);
  return format;
}

/** Hindi names the part of the day, where English has am and pm. */
export function clockStyle(language: string): Intl.DateTimeFormatOptions {
  return { hour: 'numeric', minute: '2-digit', ...(language === 'hi' && { dayPeriod: 'long' }) };
}

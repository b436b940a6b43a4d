const TRACKING_PARAMETER = /^(utm_|fbclid$|gclid$|igsh$)/;

/** Formats the first number of `phoneList` as `+354 555 1234`; undefined if it is not Icelandic. */
export function normalizePhone(phoneList: string): string | undefined {
  const digits = phoneList.split(';')[0].replace(/\D/g, '');
  const match = /^(?:(?:00)?354)?([4-8]\d{2})(\d{4})$/.exec(digits);
  return match ? `+354 ${match[1]} ${match[2]}` : undefined;
}

/** Removes tracking parameters from `website`; undefined if it is not an HTTP(S) URL. */
export function normalizeWebsite(website: string): string | undefined {
  const url = URL.parse(website.startsWith('www.') ? `https://${website}` : website);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return undefined;
  for (const key of [...url.searchParams.keys()]) {
    if (TRACKING_PARAMETER.test(key)) url.searchParams.delete(key);
  }
  return url.href.replace(/\/$/, '');
}

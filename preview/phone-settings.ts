const DEV_SERVER = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

/**
 * `?phone=` names a phone, which has storage of its own, `?lang=es` sets its language and `?api=`
 * its server. Navigation drops them from the address, so the window's name keeps them: each tab and
 * each frame has its own, and it outlives a reload. Null means the front page.
 */
export function readPhoneSettings() {
  const query = new URLSearchParams(location.search);
  const isFrontPage = location.pathname === '/' && window === top && !query.has('phone');
  if (isFrontPage) return null;

  const remembered = new URLSearchParams(window.name);
  const phone = query.get('phone') ?? remembered.get('phone') ?? 'caregiver';
  const lang = query.get('lang') ?? remembered.get('lang') ?? 'en';
  const api = query.get('api') ?? remembered.get('api') ?? DEV_SERVER;
  window.name = new URLSearchParams({ phone, lang, api }).toString();
  return { name: phone, apiUrl: api, language: lang === 'es' ? 'es' : 'en' } as const;
}

export type PhoneSettings = NonNullable<ReturnType<typeof readPhoneSettings>>;

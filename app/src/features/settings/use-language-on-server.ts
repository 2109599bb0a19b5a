import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { setMe, useMe } from '@/data/me';
import { useOnline } from '@/data/online';
import { services } from '@/data/services';
import { currentLanguage } from '@/i18n/i18n';

/** Has mail and notifications written in the language that the app is in. */
export function useLanguageOnServer() {
  const { i18n } = useTranslation();
  const me = useMe();
  const online = useOnline();

  // Not run when the account changes: two devices in two languages would answer each other for ever.
  const tell = useEffectEvent(() => {
    const language = currentLanguage();
    if (!online || me.language === language) return;
    services.data.call('PUT /me/language', { body: { language } }).then(setMe, () => {});
  });
  useEffect(() => tell(), [i18n.language, online]);
}

import { createInstance } from 'i18next';

import en from './en.json';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const i18n = createInstance();
void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native shows strings as text, never as markup, so escaping would only garble names.
    interpolation: { escapeValue: false },
});

export const t = i18n.t;

import { createInstance } from 'i18next';

import common from './en/common.json';
import editor from './en/editor.json';
import format from './en/format.json';
import log from './en/log.json';
import mediaControl from './en/media-control.json';
import presets from './en/presets.json';
import run from './en/run.json';
import session from './en/session.json';
import settings from './en/settings.json';
import shell from './en/shell.json';

const en = {
    ...common,
    ...editor,
    ...format,
    ...log,
    ...mediaControl,
    ...presets,
    ...run,
    ...session,
    ...settings,
    ...shell,
};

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

import { getDocumentAsync } from 'expo-document-picker';

import type { PickFile, ShareFile } from './files';

/** Long enough for the browser to take the file, and for a hand to land twice. */
const STARTS_WITHIN_MS = 400;

const starting = new Set<string>();

export const shareFile: ShareFile = async (name, type, text) => {
    if (starting.has(name)) return;
    starting.add(name);
    const href = URL.createObjectURL(new Blob([text], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => {
        URL.revokeObjectURL(href);
        starting.delete(name);
    }, STARTS_WITHIN_MS);
};

export const pickFile: PickFile = async (read) => {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;
    URL.revokeObjectURL(assets[0].uri);
    return read(assets[0].file);
};

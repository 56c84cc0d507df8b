import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type ShareFile = (name: string, mimeType: string, text: string) => Promise<void>;

/** Gives `read` the file that the user picks, unread. Null if they pick none. */
export type PickFile = <Result>(
    read: (file: Pick<Blob, 'size' | 'arrayBuffer'>) => Promise<Result>,
) => Promise<Result | null>;

let isSheetOpen = false;

/** A second sheet over the first crashes an iPad, and throws on Android. */
const oneSheetAtATime = async <Result>(open: () => Promise<Result>): Promise<Result | null> => {
    if (isSheetOpen) return null;
    isSheetOpen = true;
    try {
        return await open();
    } finally {
        isSheetOpen = false;
    }
};

/** Resolves on a cancel too. The file stays in the cache, since its receiver may read it later. */
export const shareFile: ShareFile = async (name, mimeType, text) => {
    await oneSheetAtATime(() => {
        const file = new File(Paths.cache, name);
        // As bytes, so that no native string conversion gets to drop a byte order mark.
        file.write(new TextEncoder().encode(text));
        return shareAsync(file.uri, { mimeType });
    });
};

export const pickFile: PickFile = (read) =>
    oneSheetAtATime(async () => {
        // Any type, since Android may label JSON as octet-stream.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (!assets?.[0]) return null;
        const copy = new File(assets[0].uri);
        try {
            return await read(copy);
        } finally {
            copy.delete();
        }
    });

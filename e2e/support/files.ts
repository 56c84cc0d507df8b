/** Does `act`, and gives the path of the file that the browser then saves. */
export const download = async (gym, act) => {
    const [file] = await Promise.all([gym.page.waitForEvent('download'), act()]);
    return file.path();
};

/** Taps "Restore a backup" and chooses `file`: a path, or `{ name, mimeType, buffer }`. */
export const pick = async (gym, file) => {
    const [chooser] = await Promise.all([
        gym.page.waitForEvent('filechooser'),
        gym.tap('setting-restore'),
    ]);
    await chooser.setFiles(file);
};

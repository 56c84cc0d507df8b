import { DEFAULT_SETTINGS } from '@/domain/settings';

import { useAudioWarning } from './audio-warning';
import { useLog } from './log';
import { usePresets } from './presets';
import { useRun } from './run';
import { vault } from './saving';
import { useSettings } from './settings';

export const eraseAllData = (): void => {
    vault.erase();
    usePresets.setState({ presets: [] });
    useLog.setState({ sessions: [], recent: [] });
    useSettings.setState(DEFAULT_SETTINGS);
    useAudioWarning.setState(false);
    useRun.setState({ interrupted: null, finished: null });
};

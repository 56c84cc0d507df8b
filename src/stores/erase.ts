import { useRun } from './run';
import { refreshStores, vault } from './saving';

export const eraseAllData = (): void => {
    vault.erase();
    refreshStores();
    useRun.setState({ interrupted: null, finished: null });
};

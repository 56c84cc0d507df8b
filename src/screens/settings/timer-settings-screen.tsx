import { useScrollToTop } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Save from 'lucide-react-native/icons/save';
import Sheet from 'lucide-react-native/icons/sheet';
import Sun from 'lucide-react-native/icons/sun';
import { useRef, type FC } from 'react';
import { ScrollView } from 'react-native';

import { Page } from '@/components/layout/page';
import { usePageWidth } from '@/components/layout/use-page-width';
import { Flex } from '@/components/primitives/flex';
import { t } from '@/locale/i18n';
import { exportLog, restoreBackup, saveBackup } from '@/services/backup';
import { units } from '@/theme/themes';

import { EraseRow } from './components/erase-row';
import { FileRow } from './components/file-row';
import { SettingsGroup } from './components/settings-group';
import { ToggleRow } from './components/toggle-row';
import { VolumeRow } from './components/volume-row';

export const TimerSettingsScreen: FC = () => {
    const { sideMargin, isWide } = usePageWidth();
    const scroller = useRef<ScrollView>(null);
    useScrollToTop(scroller);

    return (
        <Page testID="settings" title={t('tabs.settings')}>
            <ScrollView ref={scroller}>
                <Flex
                    row={isWide}
                    columnGap={units(4)}
                    paddingHorizontal={sideMargin}
                    paddingBottom={units(3)}
                >
                    <Flex flex={isWide ? 1 : undefined}>
                        <SettingsGroup title={t('settings.sound')}>
                            <ToggleRow setting="backgroundAudio" icon={Lock} />
                            <ToggleRow setting="duckOthers" icon={Music} />
                            <ToggleRow setting="warningBeep" icon={BellRing} />
                            <ToggleRow setting="countdown" icon={Hourglass} />
                            <VolumeRow />
                        </SettingsGroup>
                    </Flex>
                    <Flex flex={isWide ? 1 : undefined}>
                        <SettingsGroup title={t('settings.screen')}>
                            <ToggleRow setting="keepAwake" icon={Sun} />
                        </SettingsGroup>
                        <SettingsGroup title={t('settings.data')}>
                            <FileRow name="backup" icon={Save} errand={saveBackup} />
                            <FileRow name="restore" icon={ArchiveRestore} errand={restoreBackup} />
                            <FileRow name="export" icon={Sheet} errand={exportLog} />
                            <EraseRow />
                        </SettingsGroup>
                    </Flex>
                </Flex>
            </ScrollView>
        </Page>
    );
};

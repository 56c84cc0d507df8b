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
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Page } from '@/components/layout/page';
import { usePageWidth } from '@/components/layout/use-page-width';
import { t } from '@/locale/i18n';
import { exportLog, restoreBackup, saveBackup } from '@/services/backup';

import { EraseRow } from './components/erase-row';
import { FileRow } from './components/file-row';
import { SettingsGroup } from './components/settings-group';
import { ToggleRow } from './components/toggle-row';
import { VolumeRow } from './components/volume-row';

const styles = StyleSheet.create((theme) => ({
    content: (isWide: boolean) => ({
        flexDirection: isWide ? 'row' : 'column',
        columnGap: theme.units(4),
        paddingBottom: theme.units(3),
    }),
    column: { flex: 1 },
}));

export const TimerSettingsScreen: FC = () => {
    const { sideMargin, isWide } = usePageWidth();
    const scroller = useRef<ScrollView>(null);
    useScrollToTop(scroller);

    return (
        <Page testID="settings" title={t('tabs.settings')}>
            <ScrollView ref={scroller}>
                <View style={[styles.content(isWide), { paddingHorizontal: sideMargin }]}>
                    <View style={isWide && styles.column}>
                        <SettingsGroup title={t('settings.sound')}>
                            <ToggleRow setting="backgroundAudio" icon={Lock} />
                            <ToggleRow setting="duckOthers" icon={Music} />
                            <ToggleRow setting="warningBeep" icon={BellRing} />
                            <ToggleRow setting="countdown" icon={Hourglass} />
                            <VolumeRow />
                        </SettingsGroup>
                    </View>
                    <View style={isWide && styles.column}>
                        <SettingsGroup title={t('settings.screen')}>
                            <ToggleRow setting="keepAwake" icon={Sun} />
                        </SettingsGroup>
                        <SettingsGroup title={t('settings.data')}>
                            <FileRow name="backup" icon={Save} errand={saveBackup} />
                            <FileRow name="restore" icon={ArchiveRestore} errand={restoreBackup} />
                            <FileRow name="export" icon={Sheet} errand={exportLog} />
                            <EraseRow />
                        </SettingsGroup>
                    </View>
                </View>
            </ScrollView>
        </Page>
    );
};

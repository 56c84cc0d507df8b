import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Sun from 'lucide-react-native/icons/sun';
import type { FC } from 'react';
import { ScrollView } from 'react-native';

import { Field } from '@/components/forms/field';
import { Column } from '@/components/layout/column';
import { RowGroup } from '@/components/layout/row-group';
import { Page } from '@/components/layout/page';
import { t } from '@/locale/i18n';

import { EraseRow } from './components/erase-row';
import { ToggleRow } from './components/toggle-row';
import { VolumeRow } from './components/volume-row';

export const TimerSettingsScreen: FC = () => (
    <Page testID="settings" title={t('tabs.settings')}>
        <ScrollView>
            <Column>
                <Field label={t('settings.screen')}>
                    <RowGroup>
                        <ToggleRow setting="keepAwake" icon={Sun} />
                    </RowGroup>
                </Field>
                <Field label={t('settings.sound')}>
                    <RowGroup>
                        <ToggleRow setting="backgroundAudio" icon={Lock} />
                        <ToggleRow setting="duckOthers" icon={Music} />
                        <ToggleRow setting="warningBeep" icon={BellRing} />
                        <ToggleRow setting="countdown" icon={Hourglass} />
                        <VolumeRow />
                    </RowGroup>
                </Field>
                <Field label={t('settings.data')}>
                    <RowGroup>
                        <EraseRow />
                    </RowGroup>
                </Field>
            </Column>
        </ScrollView>
    </Page>
);

import { router } from 'expo-router';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';

import { MenuSheet, type MenuChoice } from '@/components/overlays/menu-sheet';
import { Confirmation } from '@/components/overlays/question';
import { TopLayer } from '@/components/overlays/top-layer';
import { drawnText } from '@/domain/drawn-text';
import type { Preset } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { deletePreset, movePresetToTop } from '@/stores/presets';

interface PresetMenuProps {
    preset: Preset;
    onClose: () => void;
}

export const PresetMenu: FC<PresetMenuProps> = ({ preset, onClose }) => {
    const name = drawnText(preset.name);
    const [deleting, setDeleting] = useState(false);

    const openEditor = (purpose: 'edit' | 'copy') => (): void => {
        onClose();
        router.navigate({ pathname: '/editor', params: { [purpose]: preset.id } });
    };
    const duplicate = { icon: Copy, label: t('actions.duplicate'), onPress: openEditor('copy') };
    const choices: MenuChoice[] = preset.builtIn
        ? [{ ...duplicate, hint: t('presets.duplicateHint') }]
        : [
              { icon: Pencil, label: t('actions.edit'), onPress: openEditor('edit') },
              duplicate,
              {
                  icon: ArrowUpToLine,
                  label: t('presets.moveToTop'),
                  onPress: () => {
                      movePresetToTop(preset.id);
                      onClose();
                  },
              },
              {
                  icon: Trash,
                  label: t('actions.delete'),
                  tone: 'danger',
                  onPress: () => setDeleting(true),
              },
          ];

    // One layer serves both: iOS cannot present a second while the first is closing.
    return (
        <TopLayer label={name} onRequestClose={onClose}>
            {deleting ? (
                <Confirmation
                    title={t('presets.deleteTitle')}
                    subject={name}
                    message={t('presets.deleteMessage')}
                    confirmLabel={t('actions.delete')}
                    onCancel={onClose}
                    onConfirm={() => {
                        deletePreset(preset.id);
                        onClose();
                    }}
                />
            ) : (
                <MenuSheet title={name} choices={choices} onClose={onClose} />
            )}
        </TopLayer>
    );
};

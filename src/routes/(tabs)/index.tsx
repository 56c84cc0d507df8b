export { PresetsScreen as default } from '@/screens/presets/presets-screen';

export { PresetEditorScreen as default } from '@/screens/editor/preset-editor-screen';

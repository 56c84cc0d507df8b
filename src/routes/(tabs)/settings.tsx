export { TimerSettingsScreen as default } from '@/screens/settings/timer-settings-screen';

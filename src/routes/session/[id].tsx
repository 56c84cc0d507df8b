export { SessionScreen as default } from '@/screens/log/session-screen';

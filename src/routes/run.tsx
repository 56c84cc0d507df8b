export { RunScreen as default } from '@/screens/run/run-screen';

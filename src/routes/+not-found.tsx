export { GoHome as default } from '@/components/navigation/go-home';

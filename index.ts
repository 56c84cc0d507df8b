import 'react-native-get-random-values';
import '@/theme/register';
import 'expo-router/entry';

import '@gorhom/bottom-sheet';
import '@react-native-async-storage/async-storage';
import '@shopify/flash-list';
import 'dayjs';
import 'expo-sqlite';
import 'expo-status-bar';
import 'react-hook-form';
import 'react-native-chart-kit/v2';
import 'react-native-gesture-handler';
import 'react-native-markdown-display';
import 'react-native-reanimated';
import 'react-native-svg';
import 'zod';
import 'zustand';

import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Text } from 'react-native';

export default function BaselineRoute() {
  const [areFontsLoaded] = useFonts({
    WorkSans_400Regular,
    WorkSans_600SemiBold,
    WorkSans_700Bold,
    ...Ionicons.font,
  });
  return areFontsLoaded ? <Text testID="baseline">Baseline</Text> : null;
}

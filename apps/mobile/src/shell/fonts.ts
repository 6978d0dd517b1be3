import regularFont from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf';
import semiBoldFont from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf';
import boldFont from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import { FONT_FAMILY } from '../ui/tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILY.regular]: regularFont,
    [FONT_FAMILY.semiBold]: semiBoldFont,
    [FONT_FAMILY.bold]: boldFont,
    MaterialDesignIcons: iconFont,
  });
}

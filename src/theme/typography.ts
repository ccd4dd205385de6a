import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Every font that the app renders, in the format that `useFonts` takes. */
export const fontAssets = {
  Nunito_400Regular,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ...Ionicons.font,
};

/** Each weight is a separate family, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.black, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: fontFamilies.black, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 25 },
  button: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.extraBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.extraBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;

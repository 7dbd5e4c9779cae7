import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Asset } from 'expo-asset';
import { FONT_FAMILY } from '../src/ui/theme';

const files = { 400: AtkinsonHyperlegibleNext_400Regular, 700: AtkinsonHyperlegibleNext_700Bold };

/** A phone's build has these fonts built in. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries(files)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(FONT_FAMILY, source, { weight }));
  }
}

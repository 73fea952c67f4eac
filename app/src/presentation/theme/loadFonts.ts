import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { reportError } from '../../domain/services';
import { fonts } from '.';

/** A font that fails to load leaves the system's in its place, which is better than no app. */
export const loadFonts = (): Promise<void> =>
  loadAsync({
    [fonts.title]: Fraunces_600SemiBold,
    [fonts.regular]: Inter_400Regular,
    [fonts.strong]: Inter_600SemiBold,
  }).catch(reportError);

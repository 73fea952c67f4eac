import { GlobalFonts } from '@napi-rs/canvas';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  'Fraunces',
);
GlobalFonts.registerFromPath(require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'), 'Inter');

export const COLORS = {
  // The app's, from LOOK.md.
  page: '#12142B',
  raised: '#2B3056',
  border: '#31365E',
  outline: '#787EA9',
  accent: '#F6B53C',
  text: '#F7F1E5',
  muted: '#B3B5CE',
  danger: '#FF968C',
  success: '#8FD9A8',
  // The things on the table.
  grid: '#393F6B',
  shadow: 'rgba(6, 7, 18, 0.28)',
  paper: '#FFFFFF',
  web: '#F4EAD0',
  webOverPaper: '#F8F1DF',
  glue: '#CFC6AB',
  tape: 'rgba(246, 181, 60, 0.55)',
  graphite: '#33343F',
  steel: '#C5CAD8',
  wood: '#EBCB9C',
  highlight: '#E2542B',
};

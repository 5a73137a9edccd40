import regular from '@expo-google-fonts/commissioner/400Regular/Commissioner_400Regular.ttf';
import semiBold from '@expo-google-fonts/commissioner/600SemiBold/Commissioner_600SemiBold.ttf';
import {
  colors,
  fonts,
  gradients,
  radius,
  shadow,
  tints,
  TOUCH_TARGET,
} from '../../../app/src/styles/theme';

/** Hands the app's theme to the style sheets as custom properties. */
export function applyTheme(): void {
  const properties = [
    ...Object.entries(colors),
    ...Object.entries(gradients).map(([name, stops]) => [
      `${name}-stops`,
      stops.join(),
    ]),
    ...Object.entries(tints).map(([name, tint]) => [`${name}-soft`, tint.soft]),
    ...Object.entries(radius).map(([name, size]) => [
      `${name}-radius`,
      `${size}px`,
    ]),
    ['shadow', shadow],
    ['target', `${TOUCH_TARGET}px`],
    ['font', fonts.regular],
  ];
  for (const [name, value = ''] of properties) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  for (const [weight, file] of Object.entries({
    400: regular,
    600: semiBold,
  })) {
    document.fonts.add(
      new FontFace(fonts.regular, `url(${file})`, { weight, display: 'swap' }),
    );
  }
}

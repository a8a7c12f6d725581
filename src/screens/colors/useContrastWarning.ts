import { useLingui } from '@lingui/react/macro';

import { findContrastWarning } from '../../features/theme/contrast';
import type { ColorElement, ThemeColors } from '../../features/theme/ThemeColors';

import { ELEMENT_TITLES } from './colorTitles';

/** Returns the warning for `element`, or undefined if its contrast is sufficient. */
export function useContrastWarning(
  colors: ThemeColors,
  element: ColorElement,
): { text: string; isAdjusted: boolean } | undefined {
  const { t, i18n } = useLingui();
  const warning = findContrastWarning(colors, element);
  if (!warning) {
    return undefined;
  }
  const elementTitle = t(ELEMENT_TITLES[warning.otherElement]);
  // Rounded down, so that 4.49 does not read as the sufficient 4.5.
  const ratio = (Math.floor(warning.contrastRatio * 10) / 10).toLocaleString(i18n.locale);
  return { text: t`Low contrast with “${elementTitle}” (${ratio}:1)`, isAdjusted: warning.isAdjusted };
}

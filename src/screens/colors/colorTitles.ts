import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ColorElement, ThemeName } from '../../features/theme/ThemeColors';

export const THEME_TITLES: Record<ThemeName, MessageDescriptor> = { day: msg`Day`, night: msg`Night` };

export const ELEMENT_TITLES: Record<ColorElement, MessageDescriptor> = {
  background: msg`Background`,
  button: msg`Button`,
  label: msg`Label`,
  topBar: msg`Top bar`,
  cockpitValue: msg`Cockpit value`,
  badge: msg`Badge`,
};

import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, ICON_SIZE, SPACING } from '../../components/theme/tokens';
import { THEME_NAMES, type ThemeName } from '../../features/theme/ThemeColors';

import { THEME_TITLES } from './colorTitles';

const THEME_ICONS = { day: Sun, night: Moon };

interface Props {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

export function ThemeTabs({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();

  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: palette.button }]}>
      {THEME_NAMES.map((themeName) => {
        const Icon = THEME_ICONS[themeName];
        const isSelected = themeName === value;
        const color = isSelected ? 'accentText' : 'label';
        return (
          <View key={themeName} style={[styles.tab, isSelected && { backgroundColor: palette.accent }]}>
            <PressableArea
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(themeName)}
              style={styles.content}
            >
              <Icon color={palette[color]} size={ICON_SIZE.row} />
              <AppText variant="emphasis" color={color}>
                {t(THEME_TITLES[themeName])}
              </AppText>
            </PressableArea>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: CORNER_RADIUS.tile },
  tab: { flex: 1, borderRadius: CORNER_RADIUS.tile, overflow: 'hidden' },
  content: {
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

import { useLingui } from '@lingui/react/macro';
import Menu from 'lucide-react-native/icons/menu';
import Navigation from 'lucide-react-native/icons/navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/text/AppText';
import { ColorsProvider, Surface, usePalette } from '../../components/theme/PaletteProvider';
import { CORNER_RADIUS, ICON_SIZE, SPACING } from '../../components/theme/tokens';
import type { ThemeColors, ThemeName } from '../../features/theme/ThemeColors';

import { THEME_TITLES } from './colorTitles';

const CONTENT_SIZE = 40;

function PreviewTopBar({ title }: { title: string }): ReactNode {
  const palette = usePalette('topBar');
  return (
    <Surface name="topBar">
      <View style={[styles.topBar, { backgroundColor: palette.topBar }]}>
        <AppText variant="emphasis" allowFontScaling={false} style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.dot, styles.currentDot, { backgroundColor: palette.badge }]} />
        <View style={[styles.dot, { backgroundColor: palette.outline }]} />
        <Menu color={palette.label} size={ICON_SIZE.row} />
      </View>
    </Surface>
  );
}

interface CellProps extends PropsWithChildren {
  surfaceName: 'tile' | 'background';
  label: string;
}

function PreviewCell({ surfaceName, label, children }: CellProps): ReactNode {
  const palette = usePalette(surfaceName);
  return (
    <Surface name={surfaceName}>
      <View style={[styles.cell, surfaceName === 'tile' && { backgroundColor: palette.button }]}>
        {children}
        <AppText variant="emphasis" allowFontScaling={false} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Surface>
  );
}

/** A small Dock in `colors` that shows all six elements. */
export function ColorPreview({ themeName, colors }: { themeName: ThemeName; colors: ThemeColors }): ReactNode {
  const { t } = useLingui();
  const { outline } = usePalette();
  const sampleValue = (
    <AppText color="cockpitValue" allowFontScaling={false} style={styles.value}>
      87
    </AppText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t`Preview`}
      style={[styles.preview, { backgroundColor: colors.background, borderColor: outline }]}
    >
      <ColorsProvider colors={colors}>
        <PreviewTopBar title={t(THEME_TITLES[themeName])} />
        <View style={styles.cells}>
          <PreviewCell surfaceName="tile" label={t`Maps`}>
            <Navigation color={colors.label} size={CONTENT_SIZE} strokeWidth={1.6} />
            <View style={[styles.badge, { backgroundColor: colors.badge }]}>
              <AppText variant="heading" color="badgeText" allowFontScaling={false}>
                1
              </AppText>
            </View>
          </PreviewCell>
          <PreviewCell surfaceName="tile" label="km/h">
            {sampleValue}
          </PreviewCell>
          <PreviewCell surfaceName="background" label={t`Cockpit`}>
            {sampleValue}
          </PreviewCell>
        </View>
      </ColorsProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderWidth: 1, borderRadius: CORNER_RADIUS.tile, overflow: 'hidden' },
  topBar: { height: 40, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  title: { flex: 1 },
  dot: { width: 7, height: 7, borderRadius: 7 },
  currentDot: { width: 18 },
  cells: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  cell: { flex: 1, height: 92, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.control },
  value: { fontSize: 36, lineHeight: CONTENT_SIZE, fontWeight: '700' },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

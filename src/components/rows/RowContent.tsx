import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../text/AppText';
import type { Palette } from '../theme/createPalette';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE, SPACING } from '../theme/tokens';

export interface RowProps {
  icon?: LucideIcon;
  iconColor?: keyof Palette;
  title: string;
  /** The current value. It moves below the title if both do not fit on one line. */
  valueText?: string;
  description?: string;
}

interface Props extends RowProps, PropsWithChildren {
  /** Shown before the title, in a row without `icon`. */
  leadingControl?: ReactNode;
}

/** The layout that every row shares. `children` is the trailing control. */
export function RowContent(props: Props): ReactNode {
  const { icon: Icon, iconColor = 'label', title, valueText, description, leadingControl, children } = props;
  const palette = usePalette();

  return (
    <View style={styles.row}>
      {leadingControl}
      {Icon && <Icon color={palette[iconColor]} size={ICON_SIZE.row} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText style={styles.text}>{title}</AppText>
          {valueText !== undefined && (
            <AppText color="secondaryText" numberOfLines={2} style={styles.text}>
              {valueText}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  text: { flexShrink: 1 },
});

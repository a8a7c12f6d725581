import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../controls/TextButton';
import { RowContent, type RowProps } from '../rows/RowContent';
import { ICON_SIZE, SPACING } from '../theme/tokens';

interface Props extends Omit<RowProps, 'icon'> {
  /** Omit it if the user can do nothing about the problem. */
  remedyLabel?: string;
  onRemedy: () => void;
}

/** A row that names an unmet requirement, with the button that fixes it. */
export function ProblemRow({ remedyLabel, onRemedy, ...rowProps }: Props): ReactNode {
  return (
    <View collapsable={false} role="group" aria-label={rowProps.title}>
      <RowContent icon={TriangleAlert} iconColor="errorText" {...rowProps} />
      {remedyLabel !== undefined && (
        <TextButton variant="outlined" label={remedyLabel} onPress={onRemedy} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginLeft: SPACING.lg + ICON_SIZE.row + SPACING.md,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
  },
});

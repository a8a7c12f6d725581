import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetupContent } from '../../components/layout/SetupContent';
import { SetupHeader, type SetupHeaderProps } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { useIsLandscape } from '../../components/layout/useIsLandscape';
import { SPACING } from '../../components/theme/tokens';

/** In dp. It keeps the preview next to the form on a tablet. */
const MAX_LANDSCAPE_WIDTH = 920;

interface Props extends SetupHeaderProps, PropsWithChildren {
  /** Stays in view while `children` scroll: above them in portrait, beside them in landscape. */
  preview: ReactNode;
}

export function EditorLayout({ title, action, preview, children }: Props): ReactNode {
  const isLandscape = useIsLandscape();
  return (
    <SetupScreenFrame header={<SetupHeader title={title} action={action} />}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.preview}>{preview}</View>
        <SetupContent>{children}</SetupContent>
      </View>
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { width: '100%', maxWidth: MAX_LANDSCAPE_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  preview: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md, overflow: 'hidden' },
});

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { TOP_BAR_MAX_FONT_SCALE } from '../layout/TopBarFrame';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

function useStatusTexts(): { title: string; detail?: string } {
  const { t } = useLingui();
  const { status, lastPhrase } = useStore(useServices().voice.store);

  if (status === 'paused') {
    return { title: t`Paused for a call` };
  }
  if (!lastPhrase) {
    return { title: t`Listening…` };
  }
  const phrase = lastPhrase.text;
  const quotedPhrase = t`“${phrase}”`;
  return lastPhrase.isUnderstood ? { title: quotedPhrase } : { title: t`Not understood`, detail: quotedPhrase };
}

/** The last phrase, and whether it was understood. With `isCompact` it takes two small lines instead of one large. */
export function VoiceStatusText({ isCompact }: { isCompact: boolean }): ReactNode {
  const { title, detail } = useStatusTexts();
  const isStacked = isCompact && detail !== undefined;
  const textProps = {
    variant: isStacked ? 'emphasis' : 'title',
    numberOfLines: 1,
    maxFontSizeMultiplier: isCompact ? 1 : TOP_BAR_MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.status, !isStacked && styles.row]}>
      <AppText {...textProps} style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText {...textProps} color="secondaryText" style={!isStacked && styles.inlineDetail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%', pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: SPACING.md },
  title: { flexShrink: 1 },
  inlineDetail: { flex: 1 },
});

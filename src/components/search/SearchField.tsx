import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { TOP_BAR_MAX_FONT_SCALE } from '../layout/TopBarFrame';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, ICON_SIZE, SPACING } from '../theme/tokens';

interface Props {
  label: string;
  /** Called in a transition, so that rendering the results does not delay typing. */
  onChange: (query: string) => void;
}

export function SearchField({ label, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const palette = usePalette();
  const [query, setQuery] = useState('');

  function updateQuery(nextQuery: string): void {
    setQuery(nextQuery);
    startTransition(() => onChange(nextQuery));
  }

  return (
    <>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={updateQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // Android's full-screen editor in landscape would hide the results.
        disableFullscreenUI
        maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        style={[styles.input, { color: palette.label }]}
      />
      {query === '' ? (
        <View style={styles.searchIcon}>
          <Search color={palette.secondaryText} size={ICON_SIZE.row} />
        </View>
      ) : (
        <IconButton icon={X} label={t`Clear search`} onPress={() => updateQuery('')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, height: CONTROL_SIZE, paddingHorizontal: SPACING.sm, fontSize: 20 },
  searchIcon: { position: 'absolute', right: SPACING.lg, pointerEvents: 'none' },
});

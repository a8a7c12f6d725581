import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { createSearchIndex, type SearchItem } from '../../features/search/createSearchIndex';
import { SetupScreenFrame } from '../layout/SetupScreenFrame';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTENT_COLUMN_STYLE, LIST_WINDOW_SIZE, SPACING } from '../theme/tokens';

import { SearchField } from './SearchField';
import { RESULT_ICON_SIZE, RESULT_ROW_HEIGHT, SearchResultRow } from './SearchResultRow';

/** One portrait screen of rows. Each rendered row loads an icon. */
const INITIAL_ROW_COUNT = 12;

interface Props<Item> {
  searchLabel: string;
  /** Null while loading. */
  items: readonly Item[] | null;
  /** Shown if `items` is empty. */
  emptyMessage: string;
  /** Shown below the results. */
  footer?: ReactElement;
  getKey: (item: Item) => string;
  renderIcon: (item: Item, size: number) => ReactNode;
  onSelect: (item: Item) => void;
}

/** A searchable list. The search field is in the top bar, so that results stay visible above a landscape keyboard. */
export function SearchScreen<Item extends SearchItem>(props: Props<Item>): ReactNode {
  const { searchLabel, items, emptyMessage, footer, getKey, renderIcon, onSelect } = props;
  const { t } = useLingui();
  const palette = usePalette();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(items ?? []), [items]);
  const results = useMemo(() => searchIndex.findItems(query), [searchIndex, query]);

  const emptyContent = items ? (
    <AppText color="secondaryText" style={styles.emptyMessage}>
      {items.length === 0 ? emptyMessage : t`Nothing found for “${query}”. Try a shorter search.`}
    </AppText>
  ) : (
    <ActivityIndicator accessibilityLabel={t`Loading`} size="large" color={palette.accent} style={styles.spinner} />
  );

  return (
    <SetupScreenFrame header={<SearchField label={searchLabel} onChange={setQuery} />}>
      <FlatList
        data={results}
        keyExtractor={getKey}
        getItemLayout={(_, index) => ({ index, length: RESULT_ROW_HEIGHT, offset: index * RESULT_ROW_HEIGHT })}
        renderItem={({ item }) => (
          <SearchResultRow
            icon={renderIcon(item, RESULT_ICON_SIZE)}
            name={item.name}
            description={item.description}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: CONTENT_COLUMN_STYLE,
  emptyMessage: { padding: SPACING.xl, textAlign: 'center' },
  spinner: { padding: SPACING.xl },
});

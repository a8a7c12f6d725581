import { useLingui } from '@lingui/react/macro';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { SetupScreenFrame, SetupHeader } from '../../components/layout/SetupScreen';
import { MAX_CONTENT_WIDTH, SPACING } from '../../components/theme/tokens';

import { SlotRow } from './SlotRow';
import { useSlotList, type Slot } from './useSlotList';

/** The visible rows, and two screens of rows above and below them. */
const RENDERED_SCREEN_COUNT = 5;

function getSlotKey({ button }: Slot, index: number): string {
  return button?.id ?? `empty-${index}`;
}

export function ButtonOrderScreen(): ReactNode {
  const { t } = useLingui();
  const { slots, commitMove } = useSlotList();
  const rowCount = slots.length;

  const renderRow = useCallback(
    ({ item, index }: ReorderableListRenderItemInfo<Slot>) => (
      <SlotRow {...item} index={index} rowCount={rowCount} onMove={commitMove} />
    ),
    [rowCount, commitMove],
  );

  const handleReorder = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => commitMove({ fromIndex: from, toIndex: to }),
    [commitMove],
  );

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Arrange buttons`} />}>
      <ReorderableList
        testID="slot-list"
        data={slots}
        keyExtractor={getSlotKey}
        renderItem={renderRow}
        onReorder={handleReorder}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={styles.content}
      />
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.sm },
});

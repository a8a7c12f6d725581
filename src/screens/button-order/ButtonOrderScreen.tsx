import { useLingui } from '@lingui/react/macro';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { SetupHeader } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { CONTENT_COLUMN_STYLE, LIST_WINDOW_SIZE, SPACING } from '../../components/theme/tokens';

import { SlotRow } from './SlotRow';
import { useSlotList, type Slot } from './useSlotList';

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
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, padding: SPACING.sm },
});

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { SetupScreenFrame, SetupHeader } from '../../components/layout/SetupScreen';
import { MAX_CONTENT_WIDTH, SPACING } from '../../components/theme/tokens';

import { SlotRow } from './SlotRow';
import { useSlotList } from './useSlotList';

export function ButtonOrderScreen(): ReactNode {
  const { t } = useLingui();
  const { slots, commitMove } = useSlotList();

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Arrange buttons`} />}>
      <ReorderableList
        testID="slot-list"
        data={slots}
        keyExtractor={({ button }, index) => button?.id ?? `empty-${index}`}
        renderItem={({ item, index }) => (
          <SlotRow {...item} index={index} rowCount={slots.length} onMove={commitMove} />
        )}
        onReorder={({ from, to }) => commitMove({ fromIndex: from, toIndex: to })}
        contentContainerStyle={styles.content}
      />
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.sm },
});

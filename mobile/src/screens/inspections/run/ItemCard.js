import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Card, Notice, useReveal } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import ItemHeading from './ItemHeading';
import ItemResult from './ItemResult';
import ResultForm from './ResultForm';

/** One of `useRun`'s stops: its form while it is open, and otherwise its result. */
export default function ItemCard({ task, isOpen, isBlocking, scrollCue, onOpen, onDone, ...stop }) {
  const { t } = useI18n();
  const { item, result } = stop;
  const frame = useRef(null);
  const reveal = useReveal();
  useEffect(() => {
    if (scrollCue) reveal(frame.current);
  }, [reveal, scrollCue]);

  const canOpen = !isOpen && !task.finishedAt;
  const edge = isOpen ? 'active' : undefined;
  const problem = t(result ? 'inspections.run.needsSaving' : 'inspections.run.needsResult');

  return (
    <View ref={frame} collapsable={false}>
      <Card
        testID="inspection-item"
        tone={isBlocking ? 'danger' : edge}
        {...(canOpen && { onPress: () => onOpen(item.id) })}
        actions={result && !isOpen && <ItemResult task={task} item={item} result={result} />}
      >
        <ItemHeading {...stop} isOpen={isOpen} canOpen={canOpen} isBlocking={isBlocking} />
        {isOpen && isBlocking && <Notice testID="item-problem" tone="danger" message={problem} />}
        {isOpen && <ResultForm task={task} item={item} result={result} onDone={onDone} />}
      </Card>
    </View>
  );
}

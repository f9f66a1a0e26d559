import { missingItemIds } from '@lanetend/rules';

import DraftNotice from '../../../components/drafts/DraftNotice';
import TaskProgress from '../../../components/inspections/TaskProgress';
import TaskStatus from '../../../components/inspections/TaskStatus';
import PropertyLine from '../../../components/properties/PropertyLine';
import {
  Button,
  Column,
  EmptyState,
  FactLine,
  Heading,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import ItemCard from './ItemCard';
import useRun from './useRun';

export default function RunPage({ task, onLeave }) {
  const { t, formatDay, formatInstant } = useI18n();
  const run = useRun(task, onLeave);

  const header = (
    <ScreenHeader
      caption={formatDay(task.dueDate)}
      title={t('inspections.run.title')}
      status={<TaskStatus task={task} size="large" />}
      onBack={onLeave}
    />
  );
  const footer = !task.finishedAt && (
    <Button
      size="large"
      variant={missingItemIds(task).length > 0 ? 'outlined' : 'filled'}
      label={t('inspections.run.finish')}
      onPress={run.finish}
    />
  );

  return (
    <Screen testID="inspection-run" header={header} footer={footer}>
      <Column gap="xs">
        <Heading>{task.routeName}</Heading>
        <PropertyLine id={task.propertyId} />
        <TaskProgress task={task} />
        {task.finishedAt ? (
          <FactLine icon="check-circle-outline">
            {t('inspections.run.finishedAt', { time: formatInstant(task.finishedAt) })}
          </FactLine>
        ) : null}
        <SwitchRow
          label={t('inspections.run.onlyAbnormal')}
          value={run.onlyAbnormal}
          onChange={run.narrow}
        />
      </Column>
      <Column>
        {run.stops.map((stop) => (
          <ItemCard
            key={stop.item.id}
            task={task}
            {...stop}
            onOpen={run.open}
            onDone={run.moveOn}
          />
        ))}
        {run.stops.length === 0 && (
          <EmptyState icon="check" title={t('inspections.run.noneAbnormal')} />
        )}
      </Column>
      {/* Last, so that its coming and going never moves the item under the user's thumb. */}
      <DraftNotice id={task.id} />
    </Screen>
  );
}

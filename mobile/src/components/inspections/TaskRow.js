import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';
import SyncPill from '../drafts/SyncPill';
import PropertyLine from '../properties/PropertyLine';
import { Card, Column, Row, Text } from '../ui';
import TaskProgress from './TaskProgress';
import TaskStatus from './TaskStatus';

/** A task in a list. A tap opens its run. */
function TaskRow({ task }) {
  const { formatDay } = useI18n();
  const navigation = useNavigation();
  const showsProperty = useChosenPropertyId() !== task.propertyId;

  return (
    <Card testID="task-row" onPress={() => navigation.navigate('InspectionRun', { id: task.id })}>
      <Row wrap spread>
        <Text variant="overline" color="caption">
          {formatDay(task.dueDate)}
        </Text>
        <TaskStatus task={task} />
      </Row>
      <Column gap="xs">
        <Text variant="lead">{task.routeName}</Text>
        {showsProperty && <PropertyLine id={task.propertyId} />}
        <TaskProgress task={task} />
      </Column>
      <SyncPill syncState={task.syncState} />
    </Card>
  );
}

export default memo(TaskRow);

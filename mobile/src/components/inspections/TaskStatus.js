import { taskStatus } from '@lanetend/rules';

import { useI18n, useToday } from '../../i18n';
import { Pill } from '../ui';

const TONES = { due: 'info', in_progress: 'active', done: 'success', overdue: 'danger' };

export default function TaskStatus({ task, size }) {
  const { t } = useI18n();
  const status = taskStatus(task, useToday());
  return (
    <Pill
      testID="task-status"
      label={t(`inspections.status.${status}`)}
      tone={TONES[status]}
      size={size}
    />
  );
}

import { callApi, isList, namesId } from './http';

export const fetchTasks = ({ caller }) =>
  callApi({ caller, path: '/inspection/tasks', expect: isList });

export const postResult = ({ caller, taskId, input }) =>
  callApi({
    caller,
    method: 'post',
    path: '/inspection/results',
    body: input,
    expect: namesId(taskId),
  });

export const postFinish = ({ caller, taskId, input }) =>
  callApi({
    caller,
    method: 'post',
    path: `/inspection/tasks/${taskId}/finish`,
    body: input,
    expect: namesId(taskId),
  });

export const fetchStatistics = ({ caller, ...query }) =>
  callApi({ caller, path: '/inspection/stats', query, expect: isList });

import WorkloadScreen from '../../screens/workload/WorkloadScreen';

export default [
  {
    name: 'Workload',
    component: WorkloadScreen,
    path: 'workload',
    title: 'pool.workload.title',
    duty: 'viewReport',
    more: { icon: 'account-group-outline' },
  },
];

import InspectionRunScreen from '../../screens/inspections/run/InspectionRunScreen';
import StatisticsScreen from '../../screens/inspections/statistics/StatisticsScreen';

export default [
  {
    name: 'InspectionRun',
    component: InspectionRunScreen,
    path: 'inspection/tasks/:id',
    title: 'inspections.run.title',
    getId: ({ params }) => params.id,
  },
  {
    name: 'InspectionStatistics',
    component: StatisticsScreen,
    path: 'inspection/statistics',
    title: 'inspections.statistics.title',
    duty: 'viewStatistics',
    more: { icon: 'chart-bar' },
  },
];

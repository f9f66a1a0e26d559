import ReportScreen from '../../screens/report/ReportScreen';

export default [
  {
    name: 'Report',
    component: ReportScreen,
    path: 'report',
    title: 'report.title',
    duty: 'viewReport',
    more: { icon: 'chart-box-outline' },
  },
];

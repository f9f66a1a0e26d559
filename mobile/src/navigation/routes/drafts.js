import DraftsScreen from '../../screens/drafts/DraftsScreen';
import { useWork } from '../../stores/workStore';

const useCount = () => useWork(({ drafts, unreadableCount }) => drafts.length + unreadableCount);

export default [
  {
    name: 'Drafts',
    component: DraftsScreen,
    path: 'drafts',
    title: 'drafts.title',
    more: { icon: 'cloud-upload-outline', useCount },
  },
];

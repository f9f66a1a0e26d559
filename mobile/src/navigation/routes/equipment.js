import EquipmentDetailScreen from '../../screens/equipment/EquipmentDetailScreen';
import EquipmentFormScreen from '../../screens/equipment/EquipmentFormScreen';
import EquipmentScreen from '../../screens/equipment/EquipmentScreen';

export default [
  {
    name: 'Equipment',
    component: EquipmentScreen,
    path: 'equipment',
    title: 'equipment.title',
    more: { icon: 'file-cog-outline' },
  },
  {
    name: 'EquipmentForm',
    component: EquipmentFormScreen,
    path: 'equipment/edit',
    title: 'equipment.title',
    duty: 'administer',
  },
  {
    name: 'EquipmentDetail',
    component: EquipmentDetailScreen,
    path: 'equipment/:id',
    title: 'equipment.detail',
  },
];

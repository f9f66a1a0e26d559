import ContractDetailScreen from '../../screens/contracts/ContractDetailScreen';
import ContractFormScreen from '../../screens/contracts/ContractFormScreen';
import ContractsScreen from '../../screens/contracts/ContractsScreen';
import { useTodoContracts } from '../../stores/contractStore';

const useCount = () => useTodoContracts().length;

export default [
  {
    name: 'Contracts',
    component: ContractsScreen,
    path: 'contracts',
    title: 'contracts.title',
    duty: 'viewContracts',
    more: { icon: 'file-sign', useCount },
  },
  {
    name: 'ContractForm',
    component: ContractFormScreen,
    path: 'contracts/new',
    title: 'contracts.enter',
    duty: 'enterContracts',
  },
  {
    name: 'ContractDetail',
    component: ContractDetailScreen,
    path: 'contracts/:id',
    title: 'contracts.detail',
    duty: 'viewContracts',
    getId: ({ params }) => params.id,
  },
];

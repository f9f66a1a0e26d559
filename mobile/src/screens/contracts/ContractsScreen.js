import { CONTRACT_STATUSES } from '@lanetend/rules';
import { useState } from 'react';

import ContractRow from '../../components/contracts/ContractRow';
import PropertySwitch from '../../components/properties/PropertySwitch';
import {
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  Segments,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { listContracts } from '../../lib/contractsClient';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { usePagedRequest } from '../../stores/requests';

const renderRow = ({ item }) => <ContractRow contract={item} />;

export default function ContractsScreen({ navigation }) {
  const { t, optionsOf } = useI18n();
  const propertyId = useChosenPropertyId();
  const [status, setStatus] = useState('pending');
  const query = usePagedRequest(listContracts, { propertyId, status });

  const header = (
    <ScreenHeader
      caption={<PropertySwitch />}
      title={t('contracts.title')}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="plus"
          label={t('contracts.enter')}
          onPress={() => navigation.navigate('ContractForm')}
        />
      }
    >
      <Segments
        label={t('contracts.statusFilter')}
        options={optionsOf('contracts.status', CONTRACT_STATUSES)}
        value={status}
        onChange={setStatus}
      />
    </ScreenHeader>
  );

  const empty = (
    <EmptyState
      icon="file-sign"
      title={t(`contracts.none.${status}`)}
      message={status === 'pending' && t('contracts.noneLine')}
    />
  );

  return (
    <Screen scroll={false}>
      <QueryList query={query} header={header} renderItem={renderRow} empty={empty} />
    </Screen>
  );
}

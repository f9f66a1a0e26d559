import { formatYuan } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useUser } from '../../stores/sessionStore';
import PropertyLine from '../properties/PropertyLine';
import { Card, Column, FactLine, Row, Text } from '../ui';
import ContractStatus from './ContractStatus';
import { periodOf } from './periodOf';

/** A contract in a list. A tap opens it. */
function ContractRow({ contract }) {
  const { t, formatDay } = useI18n();
  const navigation = useNavigation();
  const isElsewhere = useChosenPropertyId() !== contract.propertyId;
  const isMine = useUser()?.id === contract.approverId;

  return (
    <Card
      testID="contract-row"
      onPress={() => navigation.navigate('ContractDetail', { id: contract.id })}
    >
      <Text variant="lead">{contract.title}</Text>
      <Column gap="xs">
        {isElsewhere && <PropertyLine id={contract.propertyId} />}
        <FactLine icon="handshake-outline">{contract.counterparty}</FactLine>
        <FactLine icon="calendar-range-outline">
          {t('contracts.fromTo', periodOf(contract, formatDay))}
        </FactLine>
        {!isMine && (
          <FactLine icon="account-outline">
            {t('contracts.approverIs', { name: contract.approverName })}
          </FactLine>
        )}
      </Column>
      <Row wrap spread>
        <Text variant="lead">{formatYuan(contract.amountCents)}</Text>
        <ContractStatus contract={contract} />
      </Row>
    </Card>
  );
}

export default memo(ContractRow);

import { formatYuan } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useI18n } from '../../i18n';
import { useChosenPropertyId } from '../../stores/propertyStore';
import { useUser } from '../../stores/sessionStore';
import PropertyLine from '../properties/PropertyLine';
import { CappedText, Card, Column, FactLine, Row, Text } from '../ui';
import ContractStatus from './ContractStatus';
import { periodOf } from './periodOf';

/** Any larger, and an amount in the millions would break in two on a small phone. */
const LARGEST_AMOUNT = 26;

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
        <CappedText variant="lead" largest={LARGEST_AMOUNT}>
          {formatYuan(contract.amountCents)}
        </CappedText>
        <ContractStatus contract={contract} />
      </Row>
    </Card>
  );
}

export default memo(ContractRow);

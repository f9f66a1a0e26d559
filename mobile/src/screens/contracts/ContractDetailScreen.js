import { decisionRefusal } from '@lanetend/rules';

import ContractStatus from '../../components/contracts/ContractStatus';
import FileList from '../../components/documents/FileList';
import { Card, Heading, QueryState, Screen, ScreenHeader, ValueRow } from '../../components/ui';
import { useI18n } from '../../i18n';
import { fetchContract } from '../../lib/contractsClient';
import { useRequest } from '../../stores/requests';
import { useUser } from '../../stores/sessionStore';
import ContractTerms from './ContractTerms';
import DecisionBar from './DecisionBar';

export default function ContractDetailScreen({ navigation, route }) {
  const { t, formatInstant } = useI18n();
  const user = useUser();
  const query = useRequest(fetchContract, { id: route.params.id });
  const contract = query.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('contracts.detail')}
          onBack={navigation.goBack}
          status={
            contract && <ContractStatus contract={contract} size="large" testID="contract-status" />
          }
        />
      }
      footer={contract && !decisionRefusal(user, contract) && <DecisionBar contract={contract} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ title, attachments, creatorName, createdAt, approverName, decidedAt, comment }) => (
          <>
            <Card>
              <Heading selectable>{title}</Heading>
              <ContractTerms contract={contract} />
            </Card>
            <Card caption={t('contracts.approval')}>
              <ValueRow label={t('contracts.creator')} value={creatorName} />
              <ValueRow label={t('contracts.createdAt')} value={formatInstant(createdAt)} />
              <ValueRow label={t('contracts.approver')} value={approverName} />
              <ValueRow
                label={t('contracts.decidedAt')}
                value={decidedAt && formatInstant(decidedAt)}
              />
              <ValueRow label={t('contracts.comment')} value={comment} />
            </Card>
            <FileList
              heading={t('contracts.attachments')}
              files={attachments}
              emptyText={t('contracts.noAttachments')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

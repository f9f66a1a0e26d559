import { StyleSheet } from 'react-native';

import SyncPill from '../../../components/drafts/SyncPill';
import OutcomePill from '../../../components/inspections/OutcomePill';
import { FactLine, Icon, Pill, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

export default function ItemHeading({ item, number, isOpen, canOpen, ...state }) {
  return (
    <>
      <Row>
        <Row wrap fill>
          <Text variant="lead" style={styles.name}>{`${number}. ${item.name}`}</Text>
          {!isOpen && <Marks {...state} />}
        </Row>
        {canOpen && <Icon name="chevron-down" color="caption" />}
      </Row>
      {item.equipmentLocation ? (
        <FactLine icon="map-marker-outline">{item.equipmentLocation}</FactLine>
      ) : null}
    </>
  );
}

function Marks({ result, isUnsaved, isBlocking }) {
  const { t } = useI18n();
  if (isUnsaved) return <Pill tone="warning" label={t('inspections.run.unsaved')} />;
  if (!result)
    return <Pill tone={isBlocking ? 'danger' : 'neutral'} label={t('inspections.run.unchecked')} />;
  return (
    <>
      <SyncPill syncState={result.syncState} />
      <OutcomePill result={result} />
    </>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } });

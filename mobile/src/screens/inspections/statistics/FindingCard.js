import LinkedOrderButton from '../../../components/inspections/LinkedOrderButton';
import OutcomePill from '../../../components/inspections/OutcomePill';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import { Card, Column, FactLine, Row, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

export default function FindingCard({ finding }) {
  const { formatDay, formatInstant } = useI18n();
  const { dueDate, routeName, itemName, note, actorName, at, photoId, linkedOrderId } = finding;

  return (
    <Card testID="finding">
      <Row wrap spread>
        <Text variant="overline" color="caption">
          {formatDay(dueDate)}
        </Text>
        <OutcomePill result={finding} />
      </Row>
      <Column gap="xs">
        <Text variant="lead">{itemName}</Text>
        {note ? <Text>{note}</Text> : null}
        <FactLine icon="map-marker-path">{routeName}</FactLine>
        <FactLine icon="account-outline">{`${actorName} · ${formatInstant(at)}`}</FactLine>
      </Column>
      <PhotoGrid photoIds={[photoId]} />
      {linkedOrderId ? <LinkedOrderButton id={linkedOrderId} /> : null}
    </Card>
  );
}

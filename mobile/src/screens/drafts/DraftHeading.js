import SyncPill from '../../components/drafts/SyncPill';
import { Column, FactLine, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { usePropertyLabel } from '../../stores/propertyStore';

/** Which order or task a draft is about. */
export default function DraftHeading({ draft: { kind, propertyId, subject, syncState } }) {
  const { t, formatDay } = useI18n();
  const propertyName = usePropertyLabel(propertyId) ?? subject.propertyName;
  const isOrder = kind === 'order';
  const caption = isOrder
    ? [subject.number, t(`vocabulary.trade.${subject.type}`)]
    : [t('drafts.task'), formatDay(subject.dueDate)];

  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="overline" color="caption">
          {caption.filter(Boolean).join(' · ')}
        </Text>
        <SyncPill syncState={syncState} />
      </Row>
      <Text variant="lead" numberOfLines={3}>
        {isOrder ? subject.description : subject.routeName}
      </Text>
      {isOrder && <FactLine icon="map-marker-outline">{subject.location}</FactLine>}
      <FactLine icon="office-building-outline">{propertyName}</FactLine>
    </Column>
  );
}
